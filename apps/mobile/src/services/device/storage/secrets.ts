import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked in a pocket, and never carried to another phone by a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const storedSecret = (key: string) => ({
  /** Android cannot decrypt a value once its key is lost, which is the same as having none. */
  read: () => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  write: (value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(key, OPTIONS),
});
