import { isRefusal } from "@booth/protocol";
import { client } from "../../services/appClient";
import { liveFrames } from "../../services/appShoot";
import type { SeatingOptions } from "../../services/booth/boothService";
import { askAboutConflict, goTo, useBoothStore } from "../../stores/booth";
import type { SeatRequest } from "../../types/booth";
import { useTask } from "../useTask";

function send(request: SeatRequest, options?: SeatingOptions) {
  const { booths } = client;
  switch (request.type) {
    case "open":
      return booths.open(request.kind, request.frameStyleId, options);
    case "join":
      return booths.join(request.to, options);
    case "resume":
      return booths.resume(request.boothId, options);
    case "reopen":
      return booths.reopen(request.boothId, options);
    case "again":
      return booths.sameFourAgain(request.stripId, options);
  }
}

export async function takeSeat(request: SeatRequest): Promise<void> {
  try {
    await send(request);
  } catch (error) {
    if (!isRefusal(error, "in_another_booth")) throw error;
    const choice = await askAboutConflict(request);
    if (choice === "cancel") return;
    if (choice === "leave") await send(request, { leaveCurrent: true });
  }
  // The seat may be gone again already, and then the room would be empty.
  const { room } = useBoothStore.getState();
  if (!room) return;
  if (request.type === "again" || (request.type === "join" && request.isOffer))
    liveFrames.keepChoice(room.booth);
  goTo({ to: "room" });
}

/** Gets a seat and opens the room. Someone who sits elsewhere is asked which seat they want. */
export function useSeatTaking(onError?: (error: unknown) => void) {
  const { run, busy } = useTask(takeSeat, onError);
  return { takeSeat: run, busy };
}

export function useSeatConflict() {
  return useBoothStore((state) => state.conflict);
}
