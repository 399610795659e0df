import {
  boothApi,
  HOLDS_A_ROUND,
  pathOf,
  type Booth,
  type Cut,
  type Ending,
  type Seat,
} from "@booth/protocol";
import { closesAt } from "./deadlines";
import { timesOf } from "./phase";
import { practiceSeatOf } from "./practice";
import { awaySince } from "./presence";
import type { BoothRecord, CutRecord, SeatRecord } from "./record";
import {
  attentionOf,
  cameraOf,
  isReady,
  pictureOf,
  seatOf,
  voiceOf,
} from "./seats";

/** What the members see. Takes that are not locked, and connections, stay behind. */
export function snapshotOf(booth: BoothRecord): Booth {
  return {
    id: booth.id,
    revision: booth.revision,
    code: booth.code,
    kind: booth.kind,
    ...timesOf(booth),
    hostId: booth.hostId,
    frameStyleId: booth.frameStyleId,
    lookId: booth.lookId,
    title: booth.title,
    isStyleFixed: booth.isStyleFixed,
    party: booth.party,
    visibilityDraft: booth.visibilityDraft,
    timesKeptPrivate: booth.timesKeptPrivate,
    stickers: booth.stickers,
    againOf: booth.againOf,
    seats: [
      ...booth.seats.map((seat) => seatViewOf(booth, seat)),
      ...booth.practiceGuests.map((guest) => practiceSeatOf(booth, guest)),
    ].sort((a, b) => a.index - b.index),
    closesAt: booth.state === "waiting" ? closesAt(booth) : null,
    poseId: booth.poseId,
    round: booth.round,
    shotOn: booth.shotOn,
    endReason: booth.endReason,
  };
}

const seatViewOf = (booth: BoothRecord, seat: SeatRecord): Seat => ({
  index: seat.index,
  person: seat.person,
  joinedAt: seat.joinedAt,
  awaySince: awaySince(seat),
  left: seat.left,
  cameraDeviceId: cameraOf(seat)?.deviceId ?? null,
  ready: isReady(seat),
  attention: attentionOf(seat),
  progress: seat.progress,
  sitsOut: seat.sitsOut,
  heldUntil: seat.heldUntil,
  holdsLeft: HOLDS_A_ROUND - seat.holds,
  chosenRound: chosenRoundOf(booth, seat),
  cut: cutOf(booth, seat),
});

/** It is the device's own word, so a round that the booth never had counts as none. */
function chosenRoundOf(booth: BoothRecord, seat: SeatRecord): number | null {
  const round = (seat.cut ?? cameraOf(seat))?.chosenRound;
  return round !== undefined && round <= booth.round ? round : null;
}

/** Names all that decides a preview's pixels, besides its take. */
export const versionOf = (
  { lookId }: BoothRecord,
  { hasBackdrop, focus }: CutRecord,
): string => [hasBackdrop ? lookId : "room", focus.x, focus.y].join("_");

function cutOf(booth: BoothRecord, seat: SeatRecord): Cut | null {
  const boothId = booth.id;
  const picture = pictureOf(seat);
  if (!seat.cut || !picture) return null;
  const voice = voiceOf(seat);
  const address = { boothId, takeId: picture.id };
  return {
    id: picture.id,
    source: seat.cut.source,
    picture: pathOf(boothApi.cutPicture, address),
    preview: `${pathOf(boothApi.cutPreview, address)}?version=${versionOf(booth, seat.cut)}`,
    width: picture.width,
    height: picture.height,
    focus: seat.cut.focus,
    hasBackdrop: seat.cut.hasBackdrop ?? false,
    voice: voice
      ? {
          path: pathOf(boothApi.cutVoice, { boothId, takeId: voice.id }),
          ms: voice.ms,
        }
      : null,
  };
}

/** Why someone is not in a booth. A stranger learns nothing: they too have "left". */
export function endingFor(booth: BoothRecord, userId: string): Ending {
  const reason = seatOf(booth, userId)
    ? booth.endReason
    : booth.departures[userId];
  return { boothId: booth.id, reason: reason ?? "left" };
}
