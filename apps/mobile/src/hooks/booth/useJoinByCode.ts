import { CODE_LENGTH, readInviteCode } from "@booth/protocol";
import { useEffect, useState } from "react";
import { openInvite, useInviteStore } from "../../stores/invite";
import { useSessionStore } from "../../stores/session";
import { enterCode, type CodeEntry } from "../../utils/codeEntry";
import { wordsOf } from "../../utils/words/wordsOf";
import { useOnline } from "../useOnline";
import { takeSeat } from "./useSeatTaking";
import { useTask } from "../useTask";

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
    failure: error ? wordsOf(error) : null,
    isOnline,
    canJoin,
    busy,
    enter: (text: string) => setEntry(enterCode(code, text)),
    join,
  };
}
