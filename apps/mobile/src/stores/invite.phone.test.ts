import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking } from "react-native";
import { presentToastsWith } from "../utils/toast";
import { settleInvite, useInviteStore, wireInvites } from "./invite";

jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("../services/device/storage/mediaCache", () => ({}));

const pending = () => useInviteStore.getState().pending;

/** Starts the app afresh on the same storage. Gives a way to open links while it runs. */
async function launch(url = null) {
  useInviteStore.setState({ pending: null });
  Linking.getInitialURL.mockResolvedValue(url);
  wireInvites();
  await new Promise((resolve) => setTimeout(resolve));
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return (opened) => listener({ url: opened });
}

beforeEach(() => AsyncStorage.clear());

test.each([
  "sharedphotobooth://j/K7M2QX",
  "https://booth.example.org/j/k7m2qx/?from=chat#PLEASE",
  "exp://192.168.1.20:8081/--/j/K7M2QX",
])(
  "%s invites, whether it launches the app or finds it running",
  async (url) => {
    const open = await launch();
    open(url);
    expect(pending()).toBe("K7M2QX");

    await AsyncStorage.clear();
    await launch(url);
    expect(pending()).toBe("K7M2QX");
  },
);

test("other links are no invites, and a damaged one says so", async () => {
  const toasts = [];
  presentToastsWith(({ words }) => toasts.push(words));
  const open = await launch("sharedphotobooth://sign-in?code=/j/K7M2QX");
  expect(toasts).toEqual([]);
  open("sharedphotobooth://j/K7M");
  expect(toasts).toEqual([expect.stringContaining("link is damaged")]);
  expect(pending()).toBeNull();
});

test("an invite outlives the app until it is answered, and a newer link wins", async () => {
  await launch("sharedphotobooth://j/K7M2QX");
  await launch();
  expect(pending()).toBe("K7M2QX");

  await launch("sharedphotobooth://j/ABCDEF");
  settleInvite("K7M2QX");
  expect(pending()).toBe("ABCDEF");

  settleInvite("ABCDEF");
  await launch();
  expect(pending()).toBeNull();
});

test("yesterday's invite is forgotten", async () => {
  await launch("sharedphotobooth://j/K7M2QX");
  const tomorrow = Date.now() + 24 * 60 * 60 * 1000;
  const now = jest.spyOn(Date, "now").mockReturnValue(tomorrow);
  await launch();
  now.mockRestore();
  expect(pending()).toBeNull();
});
