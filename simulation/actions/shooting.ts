import type { Control } from "../../apps/mobile/src/types/shoot";
import { mainPickerOf } from "../../apps/mobile/src/utils/shootControls";
import { LIBRARY, pickPhoto } from "../app/hardware";
import type { Tab } from "../app/tab";
import { inRoom } from "../offers";
import type { Offer } from "../types";

const PHOTOS = Object.keys(LIBRARY) as (keyof typeof LIBRARY)[];

const buttonsOf = ({
  app: { shootSession: session },
}: Tab): Partial<Record<Control, Offer>> => ({
  lock: { name: "Lock cut", weight: 8, isWayOn: true, run: session.lock },
  unlock: { name: "Unlock", weight: 0.5, run: session.unlock },
  showLive: { name: "Show me live", weight: 4, run: session.showLive },
  hideLive: { name: "Hide me", weight: 0.5, run: session.live.hide },
  askForCamera: {
    name: "Get camera ready",
    weight: 1,
    isWayOn: session.snapshot.camera === "unasked",
    run: session.askForCamera,
  },
  retryCamera: { name: "Try the camera", weight: 1, run: session.askForCamera },
  shootHere: {
    name: "Shoot here",
    weight: 5,
    isWayOn: true,
    run: session.takeCamera,
  },
  sitOut: { name: "Sit this one out", weight: 1, run: session.sitOut },
  joinIn: { name: "Join in", weight: 2, run: session.joinIn },
  wait: { name: "Wait", weight: 0.3, run: session.wait },
  ready: { name: "Ready", weight: 8, isWayOn: true, run: session.ready },
  startNow: { name: "Start now", weight: 0.7, run: session.startNow },
  shootAgain: { name: "Again together", weight: 0.6, run: session.shootAgain },
  retake: { name: "Retake", weight: 1, run: session.startOwnCountdown },
  ownCountdown: {
    name: "Start my 3-2-1",
    weight: 8,
    isWayOn: true,
    run: session.startOwnCountdown,
  },
  cancelCountdown: {
    name: "cancels the 3-2-1",
    weight: 0.5,
    run: session.cancelOwnCountdown,
  },
  cancelPhoto: {
    name: "cancels the photo",
    weight: 0.5,
    run: session.cancelPhoto,
  },
  cancelVoice: {
    name: "cancels the voice tag",
    weight: 0.5,
    run: session.cancelVoice,
  },
});

export default inRoom((tab, { room, shoot, controls }) => {
  const session = tab.app.shootSession;
  const buttons = buttonsOf(tab);
  const isReview = shoot.stage === "review";
  const needsPhoto =
    mainPickerOf(shoot, controls) !== null && !shoot.isOpeningPhoto;
  return [
    ...Object.entries(controls).map(
      ([control, state]) => state === "on" && buttons[control as Control],
    ),
    isReview && {
      name: "drags the crop",
      weight: 0.5,
      run: () => session.moveCrop({ x: 0.6, y: 0.4 }),
    },
    ...shoot.pictures.map(
      ({ id }, index) =>
        isReview &&
        room.booth.state === "shooting" &&
        id !== shoot.picture?.id && {
          name: "chooses a take",
          about: String(index + 1),
          weight: 1 / shoot.pictures.length,
          run: () => session.choosePicture(id),
        },
    ),
    ...PHOTOS.map(
      (about) =>
        controls.library === "on" && {
          name: "Choose from library",
          about,
          weight: needsPhoto ? 3 : 0.3,
          isWayOn: needsPhoto,
          run: () => void session.chooseFrom(pickPhoto(tab, about)),
        },
    ),
  ];
});
