import { ATTENTION_WAIT_MS, type RoundTimes } from "@booth/protocol";
import type { BoothRecord, Gathering } from "./record";

/** Until when a round waits for whoever is not looking. */
export const waitsUntil = ({ calledAt }: Gathering): number =>
  calledAt + ATTENTION_WAIT_MS;

/** The phase as the wire has it, and as the protocol's rules read it. */
export const timesOf = ({
  state,
  filledAt,
  phase,
}: BoothRecord): RoundTimes => ({
  state,
  filledAt,
  waitsUntil:
    state === "shooting" && phase.kind === "gathering"
      ? waitsUntil(phase)
      : null,
  shutterAt: phase.kind === "timed" ? phase.shutterAt : null,
});
