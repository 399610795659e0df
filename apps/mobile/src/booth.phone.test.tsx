import { PRINT } from "@booth/protocol";
import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import sharp from "sharp";
import { microphone, speaker } from "../test/native/audio";
import { camera, quartersOf, SCENE } from "../test/native/camera";
import { filesOnDisk } from "../test/native/disk";
import { library } from "../test/native/library";
import { bitmaps } from "../test/native/pictures";
import { system } from "../test/native/system";
import {
  fill,
  find,
  launchApp,
  press,
  seatOf,
  sees,
  withFriends,
} from "../test/wholeApp";

const friends = withFriends();

test("Ada signs up, hosts three friends, goes live, shoots, records, locks, confirms and saves", async () => {
  microphone.sound = await friends.call("silence", 2);
  launchApp();

  await press("Create account");
  await fill("Email", "ada@example.org");
  await fill("Password", "a long enough password");
  await press("Create account");
  await fill("Display name", "Ada");
  await press("Continue");

  await press(/^Open booth/);
  await press(/^Private/, "radio");
  await press("Open");
  const [code] = await sees(/^[A-Z2-9]{6}$/);
  await friends.call("join", code.props.children, 1);
  expect(system.awakeTags.size).toBe(1);

  // Ada sees Ben, and Ben sees her only once she chooses it.
  await find("img", "Ben, live");
  await press("Get camera ready");
  const { person } = await seatOf(friends, "Ada", { ready: true });
  expect(camera.calls).toEqual([]);
  await press("Show me live");
  const benSees = (isStill) =>
    waitFor(async () => {
      const tile = await friends.call("tileOf", person.id);
      expect(tile).toMatchObject({ isStill });
      expect(await quartersOf(tile.jpeg)).toEqual(SCENE);
    });
  await benSees(false);

  await friends.call("join", code.props.children);
  await find("button", "Add voice tag");
  await benSees(true);
  const { shutterAt } = await friends.call("booth");
  const [lastFrame, shot] = camera.calls.slice(-2);
  expect(lastFrame).toBeLessThan(shutterAt - 2500);
  expect(shot).toBeGreaterThan(shutterAt - 500);
  expect([camera.openings, camera.clicks]).toEqual([1, 0]);
  expect(system.haptics.slice(-4)).toEqual([
    "light",
    "light",
    "light",
    "heavy",
  ]);
  await press("Add voice tag");
  await press("Stop recording");
  await find("button", "Play voice tag");
  await press("Lock cut");

  const { cut } = await seatOf(friends, "Ada", { cut: expect.anything() });
  expect(await quartersOf(await friends.call("download", cut.picture))).toEqual(
    SCENE,
  );
  expect(cut.voice.ms).toBeCloseTo(2000, -2);

  await press(/^Keep Private/, "radio");
  await press("Confirm");
  await press("Save to library");
  await sees(/^Saved/);
  expect(await sharp(Buffer.from(library.saved[0])).metadata()).toMatchObject({
    width: PRINT.width,
    height: PRINT.height,
  });

  // The booth has let go of everything, and only the strip's own files remain.
  expect(camera.view).toBeNull();
  expect([system.awakeTags.size, speaker.players.size, bitmaps.size]).toEqual([
    0, 0, 0,
  ]);
  expect(filesOnDisk().filter((uri) => !uri.includes("/media/"))).toEqual([]);

  await press(/^Back/);
  for (const tab of ["Rolls", "Archive", "Atelier", "Booths"]) {
    await press(tab, Platform.select({ ios: "button", android: "tab" }));
    await find("heading", tab);
  }
});
