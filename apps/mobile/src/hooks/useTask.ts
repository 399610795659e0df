import { useRef, useState } from "react";
import { showError } from "../utils/toast";

/** Runs one request at a time for a button. `run` never rejects: it says whether the work was done. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
) {
  const [busy, setBusy] = useState(false);
  // State alone would let through a second press that comes before the next render.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    try {
      await work(...args);
      return true;
    } catch (error) {
      onError(error);
      return false;
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
