import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { AccessibilityInfo, Animated, Linking, Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { camera } from "../../../../test/native/camera";
import { permissions } from "../../../../test/native/permissions";
import { system } from "../../../../test/native/system";
import { client } from "../../../services/appClient";
import { shootSession } from "../../../services/appShoot";
import { deviceClock } from "../../../services/shoot/deviceClock";
import RoomView from "./RoomView";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

let revision = 0;

/** The view of a booth that the client has just heard of. */
function viewOf(state, names = ["Ada", "Ben", "Cleo", "Dev"]) {
  const seats = names.map((displayName, index) => ({
    index,
    person: { id: displayName, displayName, portrait: null },
    awaySince: null,
    ready: true,
    attention: "booth",
    heldUntil: null,
    progress: "posing",
    cut: null,
  }));
  revision += 1;
  const booth = {
    id: "booth",
    revision,
    state,
    seats,
    shutterAt: null,
    filledAt: 0,
    waitsUntil: null,
    closesAt: null,
    code: "K7M2QX",
    kind: "lobby",
    hostId: "Ada",
    frameStyleId: "paper",
    lookId: "natural",
    title: "",
    party: null,
    poseId: "heart",
  };
  act(() => client.tracker.accept(booth));
  const room = { booth, mySeat: seats[0], isHost: true, holdsCamera: true };
  return (
    <NavigationContainer>
      <RoomView room={room} onBack={() => {}} />
    </NavigationContainer>
  );
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

beforeAll(() => {
  jest.useFakeTimers();
  // The precise timer spins on a clock that stands still here.
  deviceClock.at = (moment, run) =>
    deviceClock.after(moment - performance.now(), run);
  client.credentials.set({ token: "token", userId: "Ada" });
  jest.spyOn(client.connectivity, "isOnline", "get").mockReturnValue(true);
  shootSession.setInForeground(true);
});

test("a refused camera at the fill offers the library and a link to Settings", async () => {
  permissions.camera.allows = false;
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(viewOf("shooting"));
  await settle();
  // New controls ignore presses for a moment.
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(permissions.camera.prompts).toBe(1);
  expect(
    screen.getByRole("button", { name: "Choose from library" }),
  ).toBeEnabled();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
});

test("one camera stays mounted from the waiting room to the shutter, which is felt and spoken", async () => {
  permissions.camera.reset();
  camera.exposure = () => new Promise(() => {});
  render(viewOf("waiting"));
  await settle();
  expect(permissions.camera.prompts).toBe(0);
  fireEvent.press(screen.getByRole("button", { name: "Get camera ready" }));
  await settle();
  await settle();

  screen.rerender(viewOf("shooting"));
  act(() => shootSession.startOwnCountdown());
  for (const digit of ["3", "2", "1"]) {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      digit,
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(camera.calls).toHaveLength(1);
  expect(screen.getByText("Hold still")).toBeOnTheScreen();
  // The heavy one waits for the picture.
  expect(system.haptics).toEqual(["light", "light", "light"]);
  expect(camera.openings).toBe(1);
});

test("the QR code holds the link, the share sheet gets the code too, and the clipboard the code alone", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  render(viewOf("waiting", ["Ada"]));
  await settle();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    "https://booth.example.org/j/K7M2QX",
  );

  fireEvent.press(screen.getByRole("button", { name: "Share invite" }));
  fireEvent.press(screen.getByRole("button", { name: "Copy code" }));
  await settle();
  expect(share.mock.lastCall[0].message).toMatch(
    /K7M2QX\nhttps:\/\/booth\.example\.org\/j\/K7M2QX$/,
  );
  expect(Clipboard.setStringAsync.mock.calls).toEqual([["K7M2QX"]]);
});

test.each([
  ["springs in", false, 1],
  ["stays still for reduced motion", true, 0],
])("a newcomer is announced, and %s", async (_, isReduced, springs) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  AccessibilityInfo.announceForAccessibility.mockClear();
  const spring = jest.spyOn(Animated, "spring").mockReturnValue({ start() {} });
  render(viewOf("waiting", ["Ada"]));
  await settle();

  screen.rerender(viewOf("waiting", ["Ada", "Ben"]));
  await settle();
  expect(screen.getByLabelText("Seat 2: Ben, here")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Ben sat down. 2 of 4 seats taken."],
  ]);
  expect(spring).toHaveBeenCalledTimes(springs);
  spring.mockRestore();
});
