import { useEffect } from "react";
import { useInviteStore } from "../../stores/invite";
import { useSessionStore } from "../../stores/session";
import { keepWantedStrip, takeWantedStrip } from "../../stores/wantedStrip";

/** Once the person is in, hands `open` the strip that they came for. An invite goes before it. */
export function useWantedStrip(
  isIn: boolean,
  open: (stripId: string) => void,
): void {
  useEffect(() => {
    if (!isIn) return;
    void takeWantedStrip().then((stripId) => {
      if (stripId && !useInviteStore.getState().pending) open(stripId);
    });
  }, [isIn, open]);
}

/** If the server ends the session while this strip is open, signing in leads back to it. */
export function useStripAfterExpiry(stripId: string): void {
  useEffect(
    () => () => {
      if (useSessionStore.getState().hasExpired) void keepWantedStrip(stripId);
    },
    [stripId],
  );
}

/** If a visit to a provider unloads the page while this screen is open, the app comes back to the strip. */
export function useReturnToStrip(stripId: string | undefined): void {
  useEffect(() => {
    if (!stripId) return;
    const userId = useSessionStore.getState().account?.id;
    void keepWantedStrip(stripId);
    return () => {
      // A merge into an older account closes every screen, so then the strip is still wanted.
      if (useSessionStore.getState().account?.id === userId)
        void takeWantedStrip();
    };
  }, [stripId]);
}
