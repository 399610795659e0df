import { PRINT } from "@booth/protocol";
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

test("Ada signs up, hosts three friends, shoots, records, locks, confirms and saves", async () => {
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
  await friends.call("join", code.props.children);
  expect(system.awakeTags.size).toBe(1);

  await press("Add voice tag");
  const { shutterAt } = await friends.call("booth");
  expect(camera.calls.at(-1)).toBeGreaterThan(shutterAt - 100);
  expect([camera.openings, camera.clicks]).toEqual([1, 0]);
  expect(system.haptics.slice(-4)).toEqual([
    "light",
    "light",
    "light",
    "heavy",
  ]);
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
