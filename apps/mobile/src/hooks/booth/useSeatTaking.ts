import { isRefusal } from "@booth/protocol";
import { client } from "../../services/appClient";
import { liveFrames } from "../../services/appShoot";
import type { SeatingOptions } from "../../services/booth/boothService";
import {
  askAboutConflict,
  askAboutParty,
  goTo,
  useBoothStore,
} from "../../stores/booth";
import type { SeatRequest } from "../../types/booth";
import { entryOf } from "../../utils/partyOffers";
import { useTask } from "../useTask";

function send(request: SeatRequest, options?: SeatingOptions) {
  const { booths } = client;
  switch (request.type) {
    case "open":
      return booths.open(request.kind, request.frameStyleId, options);
    case "join":
      return booths.join(request.to, {
        ownBooth: request.ownBooth,
        ...options,
      });
    case "resume":
      return booths.resume(request.boothId, options);
    case "reopen":
      return booths.reopen(request.boothId, options);
    case "again":
      return booths.sameFourAgain(request.stripId, options);
  }
}

const codeOf = (request: SeatRequest) =>
  request.type === "join" && "code" in request.to ? request.to.code : null;

/** Puts the server's questions to the person, and sends again with each answer. False if they call it off. */
async function sendAndAsk(
  request: SeatRequest,
  options: SeatingOptions = {},
): Promise<boolean> {
  try {
    await send(request, options);
    return true;
  } catch (error) {
    if (isRefusal(error, "party_notice") && !options.knowsParty) {
      const code = codeOf(request);
      const status = code ? await client.invites.status(code) : undefined;
      const choice = await askAboutParty(status?.party);
      return (
        choice !== null &&
        sendAndAsk(request, { ...options, ...entryOf(choice) })
      );
    }
    if (!isRefusal(error, "in_another_booth") || options.leaveCurrent)
      throw error;
    const choice = await askAboutConflict(request);
    return choice === "leave"
      ? sendAndAsk(request, { ...options, leaveCurrent: true })
      : choice === "return";
  }
}

/** A finished booth's code leads its members to their strip. */
async function stripBehind(
  request: SeatRequest,
  error: unknown,
): Promise<string | null> {
  const code = codeOf(request);
  const isOver =
    isRefusal(error, "booth_ended") || isRefusal(error, "no_such_code");
  return code && isOver ? client.invites.stripId(code).catch(() => null) : null;
}

export async function takeSeat(request: SeatRequest): Promise<void> {
  try {
    if (!(await sendAndAsk(request))) return;
  } catch (error) {
    const stripId = await stripBehind(request, error);
    if (!stripId) throw error;
    return goTo({ to: "strip", stripId });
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
