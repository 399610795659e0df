import { isGathering, isShooter, type Booth, type Seat } from "@booth/protocol";
import type { RoundChoices, Shoot, Stage } from "../../types/shoot";
import { isCameraProblem } from "../../utils/words/cameraWords";

export interface ShootFacts extends Pick<
  Shoot,
  "camera" | "countdown" | "picture" | "isRecording"
> {
  booth: Booth | null;
  mySeat: Seat | undefined;
  holdsCamera: boolean;
  isTaking: boolean;
  isLocking: boolean;
}

export function stageOf(facts: ShootFacts): Stage {
  const { booth, mySeat, countdown } = facts;
  if (mySeat?.cut || facts.isLocking) return "locked";
  if (!facts.holdsCamera) return "elsewhere";
  if (facts.isTaking) return "taking";
  // A seat without a camera goes on choosing its photo while the others count down.
  if (!isCameraProblem(facts.camera)) {
    if (countdown && countdown.kind !== "watching")
      return countdown.digit === null ? "posing" : "counting";
    const isCalled = booth && mySeat && isGathering(booth) && isShooter(mySeat);
    if (isCalled && !facts.isRecording) return "gathering";
  }
  return facts.picture ? "review" : "empty";
}

export function choicesOf(facts: ShootFacts): RoundChoices {
  const { booth, mySeat, countdown } = facts;
  const stage = stageOf(facts);
  const me = booth?.state === "shooting" ? mySeat : undefined;
  const isCalled = booth !== null && isGathering(booth);
  const isPoseTime = countdown?.digit === null;
  const isIn = me !== undefined && isShooter(me);
  const isHeld = booth?.seats.some((seat) => seat.heldUntil !== null);
  const isShared =
    stage === "gathering" ||
    (countdown?.kind === "shared" && stage !== "review");
  return {
    canWait: isPoseTime && me !== undefined && me.holdsLeft > 0,
    isHolding: isCalled && me?.heldUntil !== null,
    canStartNow: isCalled && !isHeld && (!isIn || me.ready),
    canSitOut: isIn && isShared && facts.picture !== null,
    canJoinIn: (isCalled || isPoseTime) && !isIn && facts.holdsCamera,
    canShootAgain:
      me !== undefined &&
      !isCalled &&
      !countdown &&
      !facts.isTaking &&
      !facts.isLocking,
  };
}
