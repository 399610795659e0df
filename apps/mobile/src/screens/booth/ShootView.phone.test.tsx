import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { camera } from "../../../test/native/camera";
import { permissions } from "../../../test/native/permissions";
import { system } from "../../../test/native/system";
import { client } from "../../services/appClient";
import { shootSession } from "../../services/appShoot";
import { deviceClock } from "../../services/shoot/deviceClock";
import ShootView from "./ShootView";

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
  permissions.camera.allows = false;
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(viewOf("shooting"));
  await settle();

  expect(permissions.camera.prompts).toBe(1);
  expect(
    screen.getByRole("button", { name: "Choose from library" }),
  ).toBeEnabled();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
});

test("one camera stays mounted from the dock to the shutter, which is felt and spoken", async () => {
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
