import {
  HANDOVER_PATH,
  invitePath,
  Secret,
  type Provider,
} from "@booth/protocol";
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
import { useInviteStore } from "../../stores/invite";
import { repeatSafely } from "../../stores/repeatSafely";
import { beginSession, useSessionStore } from "../../stores/session";
import { showError, showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

/** Google answers a chat app's browser with `disallowed_useragent`, on a page with no way back. */
export const isRefusedHere = ({ id, label }: Provider): boolean =>
  isInAppBrowser && /google/i.test(`${id} ${label}`);

export type HandoverPurpose = "camera" | "signIn";

async function pathFor(purpose: HandoverPurpose): Promise<string> {
  if (!useSessionStore.getState().account) {
    const { pending } = useInviteStore.getState();
    return pending ? invitePath(pending) : "/";
  }
  const query = purpose === "signIn" ? "?next=KeepRolls" : "";
  return `/${HANDOVER_PATH}${query}#${await client.accounts.beginHandover()}`;
}

/** In a chat app's browser: makes the link that leads out of it. */
export function useHandoverLink(purpose: HandoverPurpose) {
  const [link, setLink] = useState<string | null>(null);
  const { run, busy } = useTask(async () =>
    setLink(SERVER_URL + (await pathFor(purpose))),
  );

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
export function useHandover() {
  const [isDone, setIsDone] = useState(false);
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
    await repeatSafely(
      (key) => client.accounts.finishHandover(code, key),
      beginSession,
    );
    setIsDone(true);
  });

  return {
    error,
    retry: () => void refetch(),
    owner,
    /** Whoever would be signed out of this browser. */
    replaced: isOwner ? null : current,
    busy,
    isDone,
    accept: () => void run(),
  };
}
