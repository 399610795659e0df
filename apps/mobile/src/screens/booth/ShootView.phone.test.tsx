import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Linking } from "react-native";
import { client } from "../../services/appClient";
import { shootSession } from "../../services/appShoot";
import { deviceClock } from "../../services/shoot/deviceClock";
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

let revision = 0;

/** The view of a booth that the client has just heard of. */
function viewOf(state) {
  const seats = ["Ada", "Ben", "Cleo", "Dev"].map((displayName, index) => ({
    index,
    person: { id: displayName, displayName, portrait: null },
    awaySince: null,
    ready: true,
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
  };
  act(() => client.tracker.accept(booth));
  const room = { booth, mySeat: seats[0], isHost: true, holdsCamera: true };
  return (
    <NavigationContainer>
      <ShootView room={room} />
    </NavigationContainer>
  );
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
  // The precise timer spins on a clock that stands still here.
  deviceClock.at = (moment, run) =>
    deviceClock.after(moment - performance.now(), run);
  client.credentials.set({ token: "token", userId: "Ada" });
  shootSession.setInForeground(true);
});

test("a refused camera at the fill offers the library and a link to Settings", async () => {
  answerPrompt("denied");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(viewOf("shooting"));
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
  render(viewOf("waiting"));
  await settle();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Get camera ready" }));
  await settle();
  const { view } = mockCamera;
  expect(view.props).toMatchObject({ facing: "front", mirror: true });
  act(() => view.props.onCameraReady());
  act(() => view.props.onCameraReady());

  screen.rerender(viewOf("shooting"));
  act(() => shootSession.startOwnCountdown());
  for (const digit of ["3", "2", "1"]) {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      digit,
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(view.takePictureAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Hold still")).toBeOnTheScreen();
  // The heavy one waits for the picture.
  expect(Haptics.impactAsync.mock.calls.flat()).toEqual([
    "light",
    "light",
    "light",
  ]);
  expect(mockCamera.mounts).toBe(1);
});
