import type { BoothStyle } from "@booth/protocol";
import { inRoom } from "../offers";

const CHANGES: Record<string, Partial<BoothStyle>> = {
  Natural: { lookId: "natural" },
  Warm: { lookId: "warm" },
  Studio: { lookId: "studio" },
  Sky: { lookId: "sky" },
  Blush: { lookId: "blush" },
  "a title": { title: "Oslo" },
  "a frame": { frameStyleId: "darkroom" },
};

export default inRoom(({ app: { client, shootSession } }, { controls }) => [
  ...Object.entries(CHANGES).map(
    ([about, change]) =>
      controls.changeStyle === "on" && {
        name: "changes the style",
        about,
        weight: 0.5,
        crossing: "style change",
        run: () => client.booths.changeStyle(change),
      },
  ),
  controls.keepRoom && {
    name: "Keep my room",
    weight: 1,
    run: shootSession.keepRoom,
  },
  controls.addBackdrop && {
    name: "Use backdrop",
    weight: 3,
    run: shootSession.addBackdrop,
  },
]);
