// The native halves of the phone's modules. Each library's own JavaScript runs on top of them.
import "react-native-gesture-handler/jestSetup";
import { ExpoAudio } from "./audio";
import { notificationModules } from "./notifications";

process.env.EXPO_PUBLIC_SERVER_URL = "https://booth.example.org";

Object.assign(globalThis.expo.modules, { ExpoAudio, ...notificationModules });

jest.mock("../../global.css", () => ({}));

// The stand-ins that these libraries ship.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
