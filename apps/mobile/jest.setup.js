/* global jest */
process.env.EXPO_PUBLIC_SERVER_URL = "https://booth.example.org";

// The stand-ins that these libraries ship for their native halves.
require("react-native-gesture-handler/jestSetup");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// expo-av ships none. A test that needs answers from its native half assigns them to this.
jest.mock("expo-av/build/ExponentAV", () => ({
  addListener() {},
  removeListeners() {},
}));
jest.mock("expo-av/build/ExpoVideoManager", () => ({}));
