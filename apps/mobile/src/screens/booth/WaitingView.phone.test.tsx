import { act, render, screen, userEvent } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { AccessibilityInfo, Animated, Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { MediaContext } from "../../components/MediaContext";
import { media } from "../../services/appClient";
import WaitingView from "./WaitingView";

jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("../../services/device/storage/mediaCache", () => ({}));
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

function roomOf(...names) {
  const seats = names.map((displayName, index) => ({
    index,
    person: { id: displayName, displayName, portrait: null },
    awaySince: null,
  }));
  const booth = {
    code: "K7M2QX",
    kind: "private",
    state: "waiting",
    hostId: names[0],
    frameStyleId: "paper",
    closesAt: Date.now() + 20 * 60_000,
    seats,
  };
  const room = { booth, mySeat: seats[0], isHost: true };
  return (
    <MediaContext value={media}>
      <WaitingView room={room} onBack={() => {}} />
    </MediaContext>
  );
}

async function show(room) {
  render(room);
  await act(async () => {});
}

test("the QR code holds the link, the share sheet gets the code too, and the clipboard the code alone", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  await show(roomOf("Ada"));
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    "https://booth.example.org/j/K7M2QX",
  );

  await userEvent.press(screen.getByRole("button", { name: "Share invite" }));
  expect(share.mock.lastCall[0].message).toMatch(
    /K7M2QX\nhttps:\/\/booth\.example\.org\/j\/K7M2QX$/,
  );
  await userEvent.press(screen.getByRole("button", { name: "Copy code" }));
  expect(Clipboard.setStringAsync.mock.calls).toEqual([["K7M2QX"]]);
});

test.each([
  ["springs in", false, 1],
  ["stays still for reduced motion", true, 0],
])("a newcomer is announced, and %s", async (_, isReduced, springs) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  AccessibilityInfo.announceForAccessibility.mockClear();
  const spring = jest.spyOn(Animated, "spring").mockReturnValue({ start() {} });
  await show(roomOf("Ada"));

  screen.rerender(roomOf("Ada", "Ben"));
  expect(screen.getByLabelText("Seat 2: Ben, here")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Ben sat down. 2 of 4 seats taken."],
  ]);
  expect(spring).toHaveBeenCalledTimes(springs);
  spring.mockRestore();
});
