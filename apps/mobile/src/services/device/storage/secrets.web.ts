import AsyncStorage from "@react-native-async-storage/async-storage";

/** A browser has no keychain, so a secret lives in the origin's own storage. */
export const storedSecret = (key: string) => ({
  read: () => AsyncStorage.getItem(key).catch(() => null),
  write: (value: string) => AsyncStorage.setItem(key, value),
  remove: () => AsyncStorage.removeItem(key),
});
