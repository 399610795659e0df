import { Id } from "@booth/protocol";
import { PRIVATE } from "../config/storage";
import { client } from "../services/appClient";
import { onForegroundChange } from "../services/device/system/foreground";
import { haptics } from "../services/device/system/haptics";
import { keyValue } from "../services/device/storage/keyValue";
import { whenInForeground } from "../services/device/system/whenInForeground";
import { ENDING_WORDS } from "../utils/words/boothWords";
import { showNotice } from "../utils/toast";
import { leaveRoom, resetBooth, showRoom, useBoothStore } from "./booth";
import { sessionEnded } from "./session";

const LAST_BOOTH_KEY = `${PRIVATE}lastBoothId`;

/** Only the news of an ending is then lost. */
const withoutStorage = () => undefined;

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
    if (!booth) {
      keyValue.remove(LAST_BOOTH_KEY).catch(withoutStorage);
    } else if (booth.id !== previous?.id) {
      keyValue.write(LAST_BOOTH_KEY, booth.id).catch(withoutStorage);
    } else if (booth.seats.length > previous.seats.length) {
      if (booth.state === "waiting") haptics.tap();
      else haptics.success();
    }
  });
  tracker.ended.on((ending) => {
    leaveRoom(ending);
    const words = ending.reason
      ? ENDING_WORDS[ending.reason]
      : "You are no longer in that booth.";
    if (words) whenInForeground(() => showNotice(words));
  });
  booths.synced.on(() => useBoothStore.setState({ isKnown: true }));
  booths.offered.on((offer) => useBoothStore.setState({ offer }));
  onForegroundChange((active) => {
    if (active) void booths.takeCamera();
  });
  sessionEnded.on(() => {
    resetBooth();
    client.lobby.reset();
  });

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
