import * as SecureStore from "expo-secure-store";

const KEY = "sessionToken";
// Readable while the phone is locked in a pocket, and never carried to another phone by a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const sessionToken = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
