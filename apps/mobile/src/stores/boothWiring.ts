import { Id } from "@booth/protocol";
import { client } from "../services/appClient";
import { onForegroundChange } from "../services/device/system/foreground";
import { haptics } from "../services/device/system/haptics";
import { keyValue } from "../services/device/storage/keyValue";
import {
  LAST_BOOTH_KEY,
  leaveRoom,
  noteRemoval,
  resetBooth,
  showRoom,
  useBoothStore,
} from "./booth";
import { sessionEnded } from "./session";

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
    if (booth?.id !== previous?.id || !booth || !previous) return;
    if (booth.seats.length <= previous.seats.length) return;
    if (booth.state === "waiting") haptics.tap();
    else haptics.success();
  });
  tracker.ended.on(leaveRoom);
  client.realtime.on("seat:left", ({ reason }) => {
    if (reason === "removed") noteRemoval();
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
