// Practice guests are kept beside a booth's seats and not among them. So no rule about people, such
// as who hosts, who is waited for or who is in the strip, can ever pick one.
import {
  Animal,
  CENTRED,
  hasBackdrop,
  pathOf,
  PRACTICE_PICTURE_SIDE,
  PRACTICE_POSES,
  practiceApi,
  Refusal,
  type Person,
  type Seat,
} from "@booth/protocol";
import { enterLab } from "./lab";
import { timesOf } from "./phase";
import type { BoothRecord, PracticeGuest } from "./record";
import { fill, freeIndexes } from "./seating";
import { requireHost } from "./seats";

const idOf = (animal: Animal) =>
  `00000000-0000-4000-8000-00000000000${Animal.options.indexOf(animal)}`;

/** Undefined for a person. */
export const animalWithId = (id: string) =>
  Animal.options.find((animal) => idOf(animal) === id);

export function seatPracticeGuests(
  booth: BoothRecord,
  count: number,
  now: number,
): void {
  if (booth.state === "closed") throw new Refusal("booth_ended");
  if (booth.state !== "waiting") throw new Refusal("booth_full");
  for (const index of freeIndexes(booth).slice(0, count)) {
    // One animal for each place, and other ones in other booths.
    const turn = (booth.id.charCodeAt(0) + index) % Animal.options.length;
    const animal = Animal.options[turn] as Animal;
    booth.practiceGuests.push({
      id: idOf(animal),
      index,
      animal,
      joinedAt: now,
      hasShot: false,
    });
  }
  fill(booth, now);
}

/** "Add practice guests". A repeat finds the booth full, and changes nothing. */
export function practise(booth: BoothRecord, userId: string, now: number) {
  requireHost(booth, userId);
  if (booth.state !== "waiting") return;
  if (booth.kind !== "private")
    throw new Refusal("bad_request", "Practice guests join Private booths.");
  seatPracticeGuests(booth, Infinity, now);
}

/** They lock their cuts at the shutter. */
export const practiceShotAt = (booth: BoothRecord): number =>
  booth.state === "shooting" && booth.practiceGuests.some((g) => !g.hasShot)
    ? (timesOf(booth).shutterAt ?? Infinity)
    : Infinity;

export function shootPractice(booth: BoothRecord): void {
  for (const guest of booth.practiceGuests) guest.hasShot = true;
  // They have filled in for someone who left after the others had locked.
  if (booth.seats.every((seat) => seat.cut)) enterLab(booth);
}

/** Each round has another. */
export const poseOf = (round: number, { index }: PracticeGuest): number =>
  (round * 5 + index * 3) % PRACTICE_POSES;

export const personOf = ({ id, animal }: PracticeGuest): Person => ({
  id,
  displayName: `${animal} (practice guest)`,
  portrait: pathOf(practiceApi.picture, { animal, pose: 0 }),
  isPractice: true,
});

/** As the members see it: always here, and always ready. */
export function practiceSeatOf(booth: BoothRecord, guest: PracticeGuest): Seat {
  const { id, index, animal, joinedAt } = guest;
  const pose = poseOf(booth.round, guest);
  const query = hasBackdrop(booth.lookId) ? `?look=${booth.lookId}` : "";
  const picture = pathOf(practiceApi.picture, { animal, pose }) + query;
  const cut = {
    id,
    source: "camera",
    picture,
    preview: picture,
    width: PRACTICE_PICTURE_SIDE,
    height: PRACTICE_PICTURE_SIDE,
    focus: CENTRED,
    hasBackdrop: hasBackdrop(booth.lookId),
    voice: null,
  } as const;
  return {
    index,
    person: personOf(guest),
    joinedAt,
    awaySince: null,
    left: booth.state === "closed",
    cameraDeviceId: null,
    ready: true,
    attention: "booth",
    progress: "posing",
    sitsOut: false,
    heldUntil: null,
    holdsLeft: 0,
    // They cannot choose, so there is nothing to match.
    chosenRound: null,
    // The people may all have locked a library photo before any shutter.
    cut: guest.hasShot || booth.shotOn !== null ? cut : null,
  };
}
