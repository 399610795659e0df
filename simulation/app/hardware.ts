import type { DeviceAudio } from "../../apps/mobile/src/types/audio";
import type { CameraDriver } from "../../apps/mobile/src/types/camera";
import type { FrameSource } from "../../apps/mobile/src/types/live";
import type { PhotoPicker } from "../../apps/mobile/src/types/takes";
import type { Mark } from "../world/marks";
import type { Tab } from "./tab";

const PROMPT_MS = 5000;
const START_MS = { usual: 200, slow: 8000 };
const TAKE_MS = 120;
const FRAME_MS = 10;
/** How long each takes to open. */
export const LIBRARY = {
  "a small photo": 100,
  "a wide photo": 100,
  "a huge photo": 4000,
};

const nothing = () => undefined;

function begin(tab: Tab, kind: Exclude<Mark["kind"], "frame">): Mark {
  const { world, name } = tab.person;
  const mark = world.marks.add(name, kind);
  world.tell("making", tab, mark);
  return mark;
}

export function cameraOf(tab: Tab): CameraDriver<unknown> {
  const { device, timers, person } = tab;
  let openings = 0;
  return {
    permission: () =>
      Promise.resolve(
        (
          {
            quick: "granted",
            slow: "granted",
            prompting: "unasked",
            refused: "denied",
          } as const
        )[device.camera],
      ),
    async start() {
      const opening = (openings += 1);
      if (device.camera === "refused") return "denied";
      if (device.camera === "prompting") await timers.work(PROMPT_MS);
      // In the app, the preview says that it has its first frame.
      void timers
        .work(device.camera === "slow" ? START_MS.slow : START_MS.usual)
        .then(
          () =>
            opening === openings && tab.app.shootSession.camera.reportLive(),
        );
      return "starting";
    },
    stop: () => void (openings += 1),
    show: nothing,
    async take() {
      const mark = begin(tab, "shot");
      await timers.work(TAKE_MS);
      return person.world.marks.photo(mark);
    },
  };
}

export function frameSourceOf({ person, timers }: Tab): FrameSource {
  const { marks } = person.world;
  const encode = () =>
    new Promise<void>((resolve) => timers.setTimeout(resolve, FRAME_MS));
  return {
    quietMs: 150,
    async grab() {
      const jpeg = marks.frame(person.name);
      await encode();
      return jpeg;
    },
    async shrink({ bytes }) {
      await encode();
      const [shot] = await marks.inPicture(bytes);
      return marks.frame(person.name, shot);
    },
  };
}

export const pickPhoto =
  (tab: Tab, which: keyof typeof LIBRARY): PhotoPicker =>
  async (onChosen) => {
    onChosen();
    const mark = begin(tab, "library photo");
    await tab.timers.work(LIBRARY[which]);
    return tab.person.world.marks.photo(mark, which === "a wide photo");
  };

export const audioOf = (tab: Tab): Omit<DeviceAudio, "play"> => ({
  prepareTick: () => nothing,
  tick: nothing,
  isMicrophoneDenied: () => Promise.resolve(false),
  async record() {
    const mark = begin(tab, "voice tag");
    await tab.timers.work(50);
    return { finish: () => tab.person.world.marks.sound(mark) };
  },
  async convert(raw) {
    await tab.timers.work(tab.device.encodingMs);
    return raw;
  },
});
