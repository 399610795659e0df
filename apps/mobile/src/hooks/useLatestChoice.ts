import { client } from "../services/appClient";
import { LatestChoices } from "../utils/LatestChoices";
import { showError } from "../utils/toast";
import { useSignal } from "./useSignal";

// Outside any screen, so that leaving one and coming back cannot start a race.
const choices = new LatestChoices(showError);
client.credentials.replaced.on(() => choices.clear());

/**
 * A setting that the server keeps. `value` is my last choice while that is pending, and then
 * `saved`, which `send` must have brought up to date by the time it resolves.
 */
export function useLatestChoice<Value>(
  key: string,
  saved: Value,
  send: (value: Value) => Promise<unknown>,
  /** This value is sent at once, so the server must let no earlier choice undo it. */
  urgent?: Value,
) {
  const pending = useSignal(choices.changed, () => choices.pending(key));
  return {
    value: pending ? (pending.value as Value) : saved,
    isPending: pending !== undefined,
    choose: (value: Value) =>
      choices.choose(key, value, () => send(value), value === urgent),
  };
}
