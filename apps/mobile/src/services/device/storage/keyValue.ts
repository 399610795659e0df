import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

/**
 * Small JSON values that outlive the app's process. Not for secrets. Private windows and full disks
 * refuse storage, and the app goes on without it, so `write` and `remove` never reject.
 */
export const keyValue = {
  /** Null when the value is missing, unreadable or of an older shape. */
  async read<Value>(key: string, shape: ZodType<Value>): Promise<Value | null> {
    try {
      const text = await AsyncStorage.getItem(key);
      return text === null ? null : shape.parse(JSON.parse(text));
    } catch {
      return null;
    }
  },

  async write(key: string, value: unknown): Promise<void> {
    await Promise.allSettled([
      AsyncStorage.setItem(key, JSON.stringify(value)),
    ]);
  },

  async remove(key: string): Promise<void> {
    await Promise.allSettled([AsyncStorage.removeItem(key)]);
  },

  async removeAll(prefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const matching = keys.filter((key) => key.startsWith(prefix));
    if (matching.length > 0) await AsyncStorage.multiRemove(matching);
  },
};
