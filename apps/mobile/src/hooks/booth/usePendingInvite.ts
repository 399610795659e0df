import { useEffect } from "react";
import { goTo } from "../../stores/booth";
import { openInvite, settleInvite, useInviteStore } from "../../stores/invite";
import { useIsSeatKnown } from "./useBoothRoom";
import { useOnline } from "../useOnline";
import { takeSeat } from "./useSeatTaking";

export function usePendingInvite() {
  const code = useInviteStore((state) => state.pending);
  return code === null
    ? null
    : { code, show: () => openInvite(code), dismiss: () => settleInvite(code) };
}

async function follow(code: string): Promise<void> {
  try {
    await takeSeat({ type: "join", to: { code } });
  } catch (error) {
    useInviteStore.setState({ refused: { code, error } });
    goTo({ to: "code" });
  }
  settleInvite(code);
}

/** Takes the seat that an opened link offers, with no tap, as soon as the server is in reach. */
export function useInviteFollowing(): void {
  const code = useInviteStore((state) => state.pending);
  const isKnown = useIsSeatKnown();
  const isOnline = useOnline();
  useEffect(() => {
    if (code && isKnown && isOnline) void follow(code);
  }, [code, isKnown, isOnline]);
}
