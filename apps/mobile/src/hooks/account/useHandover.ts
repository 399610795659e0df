import { HANDOVER_PATH, Secret } from "@booth/protocol";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { create } from "zustand";
import { SERVER_URL } from "../../config/environment";
import { client } from "../../services/appClient";
import {
  isInAppBrowser,
  openInRealBrowser,
  watchHandoverLinks,
} from "../../services/device/sharing/handoverLink";
import { copyText } from "../../services/device/sharing/inviteSharing";
import { queries, queryClient } from "../../stores/cache";
import { beginSession, useSessionStore } from "../../stores/session";
import { showError, showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

/** In a chat app's browser: makes the link that leads out of it. */
export function useHandoverLink() {
  const [link, setLink] = useState<string | null>(null);
  const { run, busy } = useTask(async () => {
    const code = await client.accounts.beginHandover();
    setLink(`${SERVER_URL}/${HANDOVER_PATH}#${code}`);
  });

  async function copy() {
    if (link && (await copyText(link))) showSuccess("Link copied.");
    else showError("The link couldn't be copied. Select it and copy it.");
  }

  return {
    isOffered: isInAppBrowser,
    link,
    busy,
    make: () => void run(),
    open: link && openInRealBrowser?.bind(null, link),
    copy: () => void copy(),
    forget: () => setLink(null),
  };
}

const useOpenedCode = create(() => ({ code: "" }));
watchHandoverLinks((code) => useOpenedCode.setState({ code }));

/** In the real browser. Anyone can send such a link, so it signs in only when the person says so. */
export function useHandover(onDone: () => void) {
  const { code } = useOpenedCode();
  const current = useSessionStore((session) => session.account);
  const {
    data: owner,
    error,
    refetch,
  } = useQuery(
    queries.handoverOwner(Secret.catch("damaged").parse(code)),
    queryClient,
  );
  const isOwner = current?.id === owner?.id;
  const { run, busy } = useTask(async () => {
    await beginSession(await client.accounts.finishHandover(code));
    onDone();
  });

  return {
    error,
    retry: () => void refetch(),
    owner,
    /** Whoever would be signed out of this browser. */
    replaced: isOwner ? null : current,
    busy,
    accept: () => void run(),
  };
}
