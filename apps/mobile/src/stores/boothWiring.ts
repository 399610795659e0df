import { Id } from "@booth/protocol";
import { client } from "../services/appClient";
import { whenInForeground } from "../services/device/whenInForeground";
import { keyValue } from "../services/device/keyValue";
import { ENDING_WORDS } from "../utils/boothWords";
import { showNotice } from "../utils/toast";
import { leaveRoom, showRoom, useBoothStore } from "./booth";

const LAST_BOOTH_KEY = "lastBoothId";

/** Feeds the booth store from the client. */
export function wireBooth(): void {
  const { booths, tracker } = client;

  tracker.changed.on((booth, previous) => {
    const { mySeat } = tracker;
    showRoom(
      booth && mySeat
        ? {
            booth,
            mySeat,
            isHost: booth.hostId === mySeat.person.id,
            holdsCamera: booths.holdsCamera,
          }
        : null,
    );
    if (!booth) void keyValue.remove(LAST_BOOTH_KEY);
    else if (booth.id !== previous?.id) {
      void keyValue.write(LAST_BOOTH_KEY, booth.id);
    }
  });
  tracker.ended.on((ending) => {
    leaveRoom(ending);
    const words = ENDING_WORDS[ending.reason];
    if (words) whenInForeground(() => showNotice(words));
  });
  booths.synced.on(() => useBoothStore.setState({ isKnown: true }));
  booths.offered.on((offer) => useBoothStore.setState({ offer }));

  void restoreLastBooth();
}

/** With it, the server can say how a booth ended while the app was not running. */
async function restoreLastBooth(): Promise<void> {
  const boothId = await keyValue.read(LAST_BOOTH_KEY, Id);
  if (!boothId) return;
  client.tracker.lastBoothId ??= boothId;
  // Storage is nearly always quicker than the socket. If it was not, this asks again.
  await client.booths.takeCamera();
}
