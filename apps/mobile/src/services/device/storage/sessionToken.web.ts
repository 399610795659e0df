import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "sessionToken";

/** A browser has no keychain, so the token lives in the origin's own storage. */
export const sessionToken = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  remove: () => AsyncStorage.removeItem(KEY),
};
