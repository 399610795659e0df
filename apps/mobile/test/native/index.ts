// The native halves of the phone's modules. Each library's own JavaScript runs on top of them.
import "react-native-gesture-handler/jestSetup";
import { ExpoAudio } from "./audio";
import { ExpoCamera } from "./camera";
import { libraryModules } from "./library";
import { notificationModules } from "./notifications";
import { ExpoImage, ExpoImageManipulator } from "./pictures";
import { systemModules } from "./system";

process.env.EXPO_PUBLIC_SERVER_URL = "https://booth.example.org";

Object.assign(globalThis.expo.modules, {
  ExpoAudio,
  ExpoCamera,
  ExpoImage,
  ExpoImageManipulator,
  ...libraryModules,
  ...notificationModules,
  ...systemModules,
});

// What React Native sets up at launch. They reach nothing without `connectNetwork`.
Object.assign(globalThis, {
  navigator: { product: "ReactNative" },
  XMLHttpRequest: jest.requireActual(
    "react-native/Libraries/Network/XMLHttpRequest",
  ).default,
  WebSocket: jest.requireActual("react-native/Libraries/WebSocket/WebSocket")
    .default,
});

jest.mock("../../global.css", () => ({}));
jest.mock("../../../../node_modules/expo-crypto/build/ExpoCrypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_, text, { encoding }) =>
      crypto.createHash("sha256").update(text).digest(encoding),
  };
});

// These two reach their native halves through views and worklets, which Node lacks.
jest.mock(
  "react-native-view-shot",
  () => jest.requireActual("./pictures").viewShot,
);
jest.mock("react-native-reanimated", () => {
  const sensor = { get: jest.requireActual("./camera").gravity };
  return {
    __esModule: true,
    ...jest.requireActual("react-native-reanimated"),
    useAnimatedSensor: () => ({ sensor }),
  };
});

// The stand-ins that these libraries ship.
jest.requireActual("@shopify/flash-list/jestSetup");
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
