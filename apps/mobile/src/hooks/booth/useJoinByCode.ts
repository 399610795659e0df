import {
  CODE_LENGTH,
  codeReplaced,
  isRefusal,
  readInviteCode,
  Refusal,
} from "@booth/protocol";
import { useEffect, useState } from "react";
import { client } from "../../services/appClient";
import { openInvite, useInviteStore } from "../../stores/invite";
import { useSessionStore } from "../../stores/session";
import { enterCode, type CodeEntry } from "../../utils/codeEntry";
import { wordsOf } from "../../utils/words/wordsOf";
import { useOnline } from "../useOnline";
import { takeSeat } from "./useSeatTaking";
import { useTask } from "../useTask";
import { watchInvite } from "./watchInvite";

async function follow(typed: string): Promise<void> {
  const code = readInviteCode(typed);
  if (!useSessionStore.getState().account) return openInvite(code);
  await takeSeat({ type: "join", to: { code } });
}

export function useJoinByCode() {
  const isOnline = useOnline();
  const [{ code, choices, error }, setEntry] = useState<CodeEntry>(
    () => useInviteStore.getState().refused ?? { code: "", error: null },
  );
  useEffect(() => useInviteStore.setState({ refused: null }), []);

  // "Booth full" follows the booth for as long as it is on the screen.
  const [outdated, setOutdated] = useState<unknown>();
  useEffect(() => {
    if (!isRefusal(error, "booth_full")) return;
    return watchInvite(
      () => client.invites.status(code),
      ({ state, isReplaced }) => {
        setOutdated(state === "open" ? error : undefined);
        if (state !== "ended") return;
        setEntry({
          code,
          error: isReplaced ? codeReplaced() : new Refusal("booth_ended"),
        });
      },
    );
  }, [code, error]);
  const hasFreeSeat = outdated === error;

  const { run, busy } = useTask(
    () => follow(code),
    (refusal) => setEntry((entry) => ({ ...entry, error: refusal })),
  );
  const canJoin = isOnline && code.length === CODE_LENGTH;

  function join() {
    if (!canJoin) return;
    setEntry({ code, error: null });
    void run();
  }

  return {
    code,
    choices,
    failure: error && !hasFreeSeat ? wordsOf(error) : null,
    hasFreeSeat,
    isOnline,
    canJoin,
    busy,
    enter: (text: string) => setEntry(enterCode(code, text)),
    join,
  };
}
