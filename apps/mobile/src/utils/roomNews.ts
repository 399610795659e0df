import type { Booth, Seat } from "@booth/protocol";
import type { RoomNews } from "../types/booth";

const MOVED: RoomNews = {
  gone: [],
  hasStopped: false,
  hasNewHost: true,
  hasNewCode: false,
  hasMoved: true,
};

/** The news after the booth's next revision. It lasts while the booth waits. */
export function newsAfter(
  news: RoomNews | null,
  before?: Booth,
  booth?: Booth,
): RoomNews | null {
  if (booth?.state !== "waiting" || !before) return null;
  if (booth.id !== before.id)
    return booth.party?.formerIds.includes(before.id) ? MOVED : null;
  const newcomers = booth.seats.filter((seat) => !hasPersonOf(before, seat));
  const isStillGone = (seat: Seat) =>
    !hasPersonOf(booth, seat) &&
    newcomers.every(({ index }) => index !== seat.index);
  const gone = [...(news?.gone ?? []), ...before.seats].filter(isStillGone);
  const hasStopped =
    gone.length > 0 && (before.state === "shooting" || !!news?.hasStopped);
  // A host who has merged into an account is the same host, in the same seat.
  const hasNewHost =
    hostSeatOf(booth) !== hostSeatOf(before) || !!news?.hasNewHost;
  const hasNewCode = booth.code !== before.code || !!news?.hasNewCode;
  return gone.length > 0 || hasNewHost || hasNewCode
    ? { ...news, gone, hasStopped, hasNewHost, hasNewCode }
    : null;
}

const hasPersonOf = ({ seats }: Booth, { person }: Seat) =>
  seats.some((seat) => seat.person.id === person.id);

const hostSeatOf = ({ seats, hostId }: Booth) =>
  seats.find(({ person }) => person.id === hostId)?.index;
