import AsyncStorage from "@react-native-async-storage/async-storage";
import { launchWithLink, openLink } from "../../test/native/app";
import { presentToastsWith } from "../utils/toast";
import { restoreInvite, settleInvite, useInviteStore } from "./invite";

const pending = () => useInviteStore.getState().pending;

/** Starts the app afresh on the same storage. */
async function launch(url = null) {
  useInviteStore.setState({ pending: null });
  launchWithLink(url);
  await restoreInvite();
  await new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => AsyncStorage.clear());

test.each([
  "sharedphotobooth://j/K7M2QX",
  "https://booth.example.org/j/k7m2qx/?from=chat#PLEASE",
  "exp://192.168.1.20:8081/--/j/K7M2QX",
])(
  "%s invites, whether it launches the app or finds it running",
  async (url) => {
    await launch();
    openLink(url);
    expect(pending()).toBe("K7M2QX");

    await AsyncStorage.clear();
    await launch(url);
    expect(pending()).toBe("K7M2QX");
  },
);

test("other links are no invites, and a damaged one says so", async () => {
  const toasts = [];
  presentToastsWith(({ words }) => toasts.push(words));
  await launch("sharedphotobooth://sign-in?code=/j/K7M2QX");
  expect(toasts).toEqual([]);
  openLink("sharedphotobooth://j/K7M");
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
