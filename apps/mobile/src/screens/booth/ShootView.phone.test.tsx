import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Linking } from "react-native";
import { client } from "../../services/appClient";
import { wireShoot } from "../../stores/shootWiring";
import ShootView from "./ShootView";

const mockCamera = { mounts: 0, view: null };

jest.mock("expo-file-system", () =>
  jest.requireActual("../../../test/fakeDisk"),
);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-camera", () => ({
  PermissionStatus: jest.requireActual("expo-modules-core").PermissionStatus,
  Camera: {},
  CameraView: class extends jest.requireActual("react").Component {
    takePictureAsync = jest.fn(() => new Promise(() => {}));
    componentDidMount() {
      mockCamera.mounts += 1;
      mockCamera.view = this;
    }
    render() {
      return null;
    }
  },
}));

function roomIn(state) {
  const seats = ["Ada", "Ben", "Cleo", "Dev"].map((displayName, index) => ({
    index,
    person: { id: displayName, displayName, portrait: null },
    awaySince: null,
    ready: true,
    progress: "posing",
    cut: null,
  }));
  const booth = { state, seats, shutterAt: null, filledAt: 0 };
  return { booth, mySeat: seats[0], isHost: true, holdsCamera: true };
}

function answerPrompt(status) {
  Camera.getCameraPermissionsAsync = async () => ({ status: "undetermined" });
  Camera.requestCameraPermissionsAsync = jest.fn(async () => ({
    granted: status === "granted",
  }));
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

beforeAll(() => {
  jest.useFakeTimers();
  wireShoot();
});

test("a refused camera at the fill offers the library and a link to Settings", async () => {
  answerPrompt("denied");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(<ShootView room={roomIn("shooting")} />);
  await settle();

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(
    screen.getByRole("button", { name: "Choose from library" }),
  ).toBeEnabled();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
});

test("one mirrored front camera stays mounted from the dock to the shutter, which is felt and spoken", async () => {
  answerPrompt("granted");
  render(<ShootView room={roomIn("waiting")} />);
  await settle();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Get camera ready" }));
  await settle();
  const { view } = mockCamera;
  expect(view.props).toMatchObject({ facing: "front", mirror: true });
  act(() => view.props.onCameraReady());
  act(() => view.props.onCameraReady());

  screen.rerender(<ShootView room={roomIn("shooting")} />);
  for (const digit of [3, 2, 1]) {
    act(() =>
      client.shutter.changed.emit({ phase: "counting", kind: "shared", digit }),
    );
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `${digit}`,
    );
  }
  act(() => {
    client.shutter.fired.emit("shared");
    // Before React has had a turn.
    expect(view.takePictureAsync).toHaveBeenCalledTimes(1);
    client.shutter.changed.emit({ phase: "idle" });
  });
  await settle();

  expect(screen.getByText("Hold still")).toBeOnTheScreen();
  expect(Haptics.impactAsync.mock.calls.flat()).toEqual([
    "light",
    "light",
    "light",
    "heavy",
  ]);
  expect(mockCamera.mounts).toBe(1);
});

test("a countdown of my own ends when the booth goes back to waiting", async () => {
  answerPrompt("denied");
  render(<ShootView room={roomIn("shooting")} />);
  await settle();
  const cancelOwn = jest.spyOn(client.shutter, "cancelOwn");
  screen.rerender(<ShootView room={roomIn("shooting")} />);
  expect(cancelOwn).not.toHaveBeenCalled();
  screen.rerender(<ShootView room={roomIn("waiting")} />);
  expect(cancelOwn).toHaveBeenCalled();
});
