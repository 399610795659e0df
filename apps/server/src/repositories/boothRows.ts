import type { BoothRow, SeatRow, TakeRow } from "../db/tables/booths";
import { nextDeadline } from "../domain/booth/deadlines";
import { dealsUntil } from "../domain/booth/party";
import type {
  BoothRecord,
  Gathering,
  RoundPhase,
  SeatRecord,
  Starting,
  Take,
} from "../domain/booth/record";
import { seatsFilled } from "../domain/booth/seating";
import { toPerson, type PersonRow } from "./personRow";

// The JSON columns are written only here, so reading them back needs no validation.

export function toBoothRow({ seats, phase, ...booth }: BoothRecord): BoothRow {
  const whole = { ...booth, seats, phase };
  const { party } = booth;
  return {
    ...booth,
    ...toPhaseColumns(phase),
    stickers: JSON.stringify(booth.stickers),
    departures: JSON.stringify(booth.departures),
    practiceGuests: JSON.stringify(booth.practiceGuests),
    listed: booth.listed ? 1 : 0,
    isStyleFixed: booth.isStyleFixed ? 1 : 0,
    seatsFilled: seatsFilled(whole),
    deadlineAt: nextDeadline(whole),
    party: party && JSON.stringify(party),
    openAtPartyId:
      party && !party.isDeleted && booth.state !== "closed" ? party.id : null,
    dealsUntil: dealsUntil(whole),
  };
}

function toPhaseColumns(
  phase: RoundPhase,
): Pick<BoothRow, "calledAt" | "shutterAt"> {
  switch (phase.kind) {
    case "idle":
    case "starting":
      return { calledAt: null, shutterAt: null };
    case "gathering":
      return { calledAt: phase.calledAt, shutterAt: null };
    case "timed":
      return { ...toPhaseColumns(phase.previous), shutterAt: phase.shutterAt };
  }
}

function toPhase({ filledAt, calledAt, shutterAt }: BoothRow): RoundPhase {
  if (filledAt === null) return { kind: "idle" };
  const call: Gathering | Starting =
    calledAt === null ? { kind: "starting" } : { kind: "gathering", calledAt };
  return shutterAt === null
    ? call
    : { kind: "timed", shutterAt, previous: call };
}

export function toSeatRow(booth: BoothRecord, seat: SeatRecord): SeatRow {
  const whenLeft = booth.state === "lab" ? "out" : "done";
  return {
    boothId: booth.id,
    index: seat.index,
    userId: seat.person.id,
    status: seat.left ? whenLeft : "seated",
    timeZone: seat.timeZone,
    joinedAt: seat.joinedAt,
    connections: JSON.stringify(seat.connections),
    hereSince: seat.hereSince,
    lastHeardAt: seat.lastHeardAt,
    progress: seat.progress,
    sitsOut: seat.sitsOut ? 1 : 0,
    heldUntil: seat.heldUntil,
    holds: seat.holds,
    firedAt: seat.firedAt,
    cut: seat.cut && JSON.stringify(seat.cut),
  };
}

export const toTakeRows = (booth: BoothRecord): TakeRow[] =>
  booth.seats.flatMap((seat) =>
    seat.takes.map((take) => ({
      boothId: booth.id,
      seatIndex: seat.index,
      revision: booth.revision,
      width: null,
      height: null,
      ms: null,
      doubt: null,
      ...take,
    })),
  );

export function toBoothRecord(
  row: BoothRow,
  seats: (SeatRow & PersonRow)[],
  takes: TakeRow[],
): BoothRecord {
  return {
    id: row.id,
    revision: row.revision,
    code: row.code,
    kind: row.kind,
    state: row.state,
    hostId: row.hostId,
    frameStyleId: row.frameStyleId,
    lookId: row.lookId,
    title: row.title,
    isStyleFixed: row.isStyleFixed === 1,
    party: JSON.parse(row.party ?? "null") as BoothRecord["party"],
    visibilityDraft: row.visibilityDraft,
    timesKeptPrivate: row.timesKeptPrivate,
    stickers: JSON.parse(row.stickers) as BoothRecord["stickers"],
    againOf: row.againOf,
    seats: seats.map((seat) => toSeatRecord(seat, takes)),
    departures: JSON.parse(row.departures) as BoothRecord["departures"],
    practiceGuests: JSON.parse(
      row.practiceGuests,
    ) as BoothRecord["practiceGuests"],
    listed: row.listed === 1,
    createdAt: row.createdAt,
    waitingSince: row.waitingSince,
    filledAt: row.filledAt,
    poseId: row.poseId,
    round: row.round,
    phase: toPhase(row),
    shotOn: row.shotOn,
    closedAt: row.closedAt,
    endReason: row.endReason,
  };
}

function toSeatRecord(row: SeatRow & PersonRow, takes: TakeRow[]): SeatRecord {
  return {
    index: row.index,
    person: toPerson(row),
    timeZone: row.timeZone,
    joinedAt: row.joinedAt,
    left: row.status !== "seated",
    connections: JSON.parse(row.connections) as SeatRecord["connections"],
    hereSince: row.hereSince,
    lastHeardAt: row.lastHeardAt,
    progress: row.progress,
    sitsOut: row.sitsOut === 1,
    heldUntil: row.heldUntil,
    holds: row.holds,
    firedAt: row.firedAt,
    takes: takes.filter((take) => take.seatIndex === row.index).map(toTake),
    cut: JSON.parse(row.cut ?? "null") as SeatRecord["cut"],
  };
}

function toTake({
  kind,
  id,
  mediaKey,
  width,
  height,
  ms,
  doubt,
}: TakeRow): Take {
  switch (kind) {
    case "picture":
      return { kind, id, mediaKey, width: width ?? 0, height: height ?? 0 };
    case "voice":
      return { kind, id, mediaKey, ms: ms ?? 0 };
    case "backdrop":
      return { kind, id, mediaKey, doubt };
  }
}
