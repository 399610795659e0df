import {
  DEFAULT_LOOK_ID,
  STICKER_PLACES,
  type Person,
  type PoseId,
} from "@booth/protocol";
import { produce } from "immer";
import {
  choosePose,
  countdownDueAt,
  hold,
  release,
  reportFired,
  reportStatus,
  shootAgain,
  sitOut,
  startCountdown,
  startNow,
  type RoundRequest,
  type SeatStatus,
} from "./countdown";
import {
  addBackdrop,
  addTake,
  lock,
  unlock,
  type BackdropRequest,
  type Lock,
} from "./cuts";
import { expire, listedUntil } from "./deadlines";
import {
  choose,
  confirm,
  decorate,
  handOver,
  needsHost,
  passHosting,
  resume,
  type Choice,
  type Confirmation,
  type Decoration,
} from "./lab";
import {
  barFromParty,
  loseParty,
  moveIn,
  moveOut,
  setDealing,
  type Arrival,
  type Dealing,
} from "./party";
import { practise, seatPracticeGuests } from "./practice";
import {
  attend,
  drop,
  excuseOutage,
  followClock,
  type Attendance,
} from "./presence";
import type { BackdropTake, BoothRecord, Joiner, Take } from "./record";
import { bar, block, reassign, remove } from "./removals";
import {
  changeCode,
  changeProfile,
  erase,
  freeStalled,
  join,
  leave,
  type CodeChange,
  type Leaving,
} from "./seating";
import { changeStyle, type StyleChange } from "./style";

export type BoothAction =
  | ({ type: "join" | "resume" } & Joiner)
  | ({ type: "leave" } & Leaving)
  | { type: "bar" | "erase" | "unlock" | "release"; userId: string }
  | {
      type: "remove" | "block" | "freeStalled";
      userId: string;
      targetId: string;
    }
  | { type: "reassign"; userId: string; person: Person }
  | ({ type: "changeCode" } & CodeChange)
  | { type: "changeProfile"; person: Person }
  | ({ type: "attend" } & Attendance)
  | { type: "drop"; connectionId: string; heardAt: number }
  | { type: "loseInstances"; instanceIds: string[] }
  | { type: "excuseOutage" | "followClock"; since: number }
  | ({ type: "status" } & SeatStatus)
  | { type: "choosePose"; userId: string; poseId: PoseId | null }
  | ({ type: "shootAgain" | "startNow" | "hold" } & RoundRequest)
  | { type: "sitOut"; userId: string; sitsOut: boolean }
  | ({ type: "fired"; firedAt: number } & RoundRequest)
  | { type: "addTake"; userId: string; take: Take }
  | ({ type: "addBackdrop"; take: BackdropTake } & BackdropRequest)
  | ({ type: "lock" } & Lock)
  | ({ type: "changeStyle" } & StyleChange)
  | ({ type: "choose" } & Choice)
  | { type: "passHosting" | "practise"; userId: string }
  | { type: "seatPracticeGuests"; count: number }
  | ({ type: "decorate" } & Decoration)
  | ({ type: "confirm" } & Confirmation)
  | ({ type: "setDealing" } & Dealing)
  | { type: "barFromParty"; userId: string }
  | { type: "moveOut"; userIds: string[] }
  | ({ type: "moveIn" } & Arrival)
  | { type: "tick" | "loseParty" };

export type BoothPlan = Pick<
  BoothRecord,
  "id" | "code" | "kind" | "frameStyleId" | "againOf"
> &
  Partial<Pick<BoothRecord, "lookId" | "title" | "isStyleFixed" | "party">> & {
    /** Those who were removed from the booth that this one follows. */
    removedIds?: string[];
  };

export function openBooth(
  { removedIds = [], party = null, ...plan }: BoothPlan,
  host: Joiner,
  now: number,
): BoothRecord {
  const empty: BoothRecord = {
    lookId: DEFAULT_LOOK_ID,
    title: "",
    isStyleFixed: false,
    ...plan,
    revision: 0,
    state: "waiting",
    hostId: host.person.id,
    party,
    visibilityDraft: party && !party.isDeleted ? "shown" : "private",
    timesKeptPrivate: 0,
    stickers: Array.from({ length: STICKER_PLACES }, () => null),
    seats: [],
    practiceGuests: [],
    departures: Object.fromEntries(
      removedIds
        .filter((id) => id !== host.person.id)
        .map((id) => [id, "removed"]),
    ),
    listed: false,
    createdAt: now,
    waitingSince: now,
    filledAt: null,
    poseId: null,
    round: 0,
    phase: { kind: "idle" },
    shotOn: null,
    closedAt: null,
    endReason: null,
  };
  return reduce(empty, { type: "join", ...host }, now);
}

/**
 * The booth after one action, or a thrown refusal. An action that changes nothing, such as a
 * repeat, returns the same object; any other raises the revision by one.
 */
export function reduce(
  booth: BoothRecord,
  action: BoothAction,
  now: number,
): BoothRecord {
  const next = produce(booth, (draft) => {
    apply(draft, action, now);
    if (countdownDueAt(draft) <= now) startCountdown(draft, now);
    if (needsHost(draft)) handOver(draft);
    draft.listed = now < listedUntil(draft);
  });
  return next === booth ? booth : { ...next, revision: booth.revision + 1 };
}

function apply(booth: BoothRecord, action: BoothAction, now: number): void {
  switch (action.type) {
    case "join":
      return join(booth, action, now);
    case "resume":
      return resume(booth, action, now);
    case "leave":
      return leave(booth, action, now);
    case "erase":
      return erase(booth, action.userId, now);
    case "remove":
      return remove(booth, action, now);
    case "block":
      return block(booth, action, now);
    case "reassign":
      return reassign(booth, action, now);
    case "bar":
      return bar(booth, action.userId, now);
    case "changeCode":
      return changeCode(booth, action);
    case "changeProfile":
      return changeProfile(booth, action.person);
    case "practise":
      return practise(booth, action.userId, now);
    case "seatPracticeGuests":
      return seatPracticeGuests(booth, action.count, now);
    case "freeStalled":
      return freeStalled(booth, action, now);
    case "attend":
      return attend(booth, action, now);
    case "drop":
      return drop(
        booth,
        ({ id }) => id === action.connectionId,
        action.heardAt,
      );
    case "loseInstances":
      return drop(
        booth,
        ({ instanceId }) => action.instanceIds.includes(instanceId),
        now,
      );
    case "excuseOutage":
      return excuseOutage(booth, action.since, now);
    case "followClock":
      return followClock(booth, action.since, now);
    case "status":
      return reportStatus(booth, action, now);
    case "choosePose":
      return choosePose(booth, action);
    case "startNow":
      return startNow(booth, action);
    case "hold":
      return hold(booth, action, now);
    case "release":
      return release(booth, action.userId);
    case "sitOut":
      return sitOut(booth, action, now);
    case "shootAgain":
      return shootAgain(booth, action, now);
    case "fired":
      return reportFired(booth, action);
    case "addTake":
      return addTake(booth, action.userId, action.take);
    case "addBackdrop":
      return addBackdrop(booth, action, action.take);
    case "changeStyle":
      return changeStyle(booth, action);
    case "lock":
      return lock(booth, action);
    case "unlock":
      return unlock(booth, action.userId, now);
    case "choose":
      return choose(booth, action);
    case "passHosting":
      return passHosting(booth, action.userId);
    case "decorate":
      return decorate(booth, action);
    case "confirm":
      return confirm(booth, action, now);
    case "setDealing":
      return setDealing(booth, action);
    case "barFromParty":
      return barFromParty(booth, action.userId, now);
    case "moveOut":
      return moveOut(booth, action.userIds, now);
    case "moveIn":
      return moveIn(booth, action, now);
    case "loseParty":
      return loseParty(booth);
    case "tick":
      return expire(booth, now);
  }
}
