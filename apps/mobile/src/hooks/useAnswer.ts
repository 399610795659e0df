import { useEffect, useState } from "react";

interface Outcome<Value> {
  ask: () => Promise<Value>;
  value?: Value;
  error?: unknown;
}

/** Asks the server once for each new `ask`. Until it answers there is neither a value nor an error. */
export function useAnswer<Value>(ask: () => Promise<Value>) {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const isSettled = outcome?.ask === ask;

  useEffect(() => {
    if (isSettled) return;
    let isWanted = true;
    ask().then(
      (value) => isWanted && setOutcome({ ask, value }),
      (error: unknown) => isWanted && setOutcome({ ask, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [ask, isSettled]);

  return {
    value: isSettled ? outcome.value : undefined,
    error: isSettled ? outcome.error : undefined,
    retry: () => setOutcome(undefined),
  };
}
