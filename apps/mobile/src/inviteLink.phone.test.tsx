import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchWithLink, turnApp } from "../test/native/app";
import { camera } from "../test/native/camera";
import { setReachable } from "../test/native/network";
import { notifications } from "../test/native/notifications";
import { permissions } from "../test/native/permissions";
import {
  fill,
  find,
  launchApp,
  press,
  seatOf,
  withFriends,
} from "../test/wholeApp";

const friends = withFriends();

test("a link starts the app and seats Ada by her name, and the booth waits while she is in another app", async () => {
  if (Platform.OS === "android") permissions.camera.reset("lapsed");
  const { code } = await friends.call("open");
  launchWithLink(`sharedphotobooth://j/${code}`);
  launchApp();

  await fill("Display name", "Ada");
  expect(permissions.notifications.prompts).toBe(0);
  await press("Sit down");
  await find("group", /^Seat 1: Ben/);
  await press("Get camera ready");
  await seatOf(friends, "Ada", { ready: true });

  turnApp("background");
  await seatOf(friends, "Ada", { ready: false });
  expect(camera.view).toBeNull();
  await friends.call("join", code);
  await waitFor(() => expect(notifications.shown).not.toEqual([]));
  setReachable(false);
  await seatOf(friends, "Ada", { awaySince: expect.any(Number) });
  expect(await friends.call("booth")).toMatchObject({ shutterAt: null });

  // Long enough for the socket to try each of its transports.
  await new Promise((resolve) => setTimeout(resolve, 1500));
  setReachable(true);
  turnApp("active");
  await press("Lock cut");
  await seatOf(friends, "Ada", { cut: expect.anything() });
  expect([camera.openings, camera.calls.length]).toEqual([2, 1]);
  expect(permissions.camera.prompts).toBe(1);
});
