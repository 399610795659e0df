import type { SocialProof } from "@booth/protocol";
import { create } from "zustand";
import { client } from "../services/appClient";
import {
  resumeVisit,
  visitProvider,
} from "../services/device/sharing/socialVisit";
import { showError } from "../utils/toast";
import { wordsOf } from "../utils/words/wordsOf";
import { restoreSession, useSessionStore } from "./session";
import { signIn } from "./sessionEndings";

interface SocialState {
  busyId: string | null;
  failure: string | null;
}

/** It lives outside Sign in, because in a browser the visit ends before that screen exists. */
export const useSocialStore = create<SocialState>(() => ({
  busyId: null,
  failure: null,
}));

async function signInAfter(visit: Promise<SocialProof | null>): Promise<void> {
  try {
    const proof = await visit;
    if (proof) await signIn(await client.accounts.signInSocially(proof));
  } catch (error) {
    useSocialStore.setState({ failure: wordsOf(error) });
  }
}

export async function signInWith(providerId: string): Promise<void> {
  if (useSocialStore.getState().busyId) return;
  useSocialStore.setState({ busyId: providerId, failure: null });
  await signInAfter(visitProvider(providerId));
  useSocialStore.setState({ busyId: null });
}

/** At launch: finishes a visit that left the page, and then opens whatever session there is. */
export async function resumeSession(): Promise<void> {
  await signInAfter(resumeVisit());
  await restoreSession();
  // Someone with only a name comes back to the tabs, where no form would show it.
  const { failure } = useSocialStore.getState();
  if (failure && useSessionStore.getState().account) showError(failure);
}

export function dismissSocialFailure(): void {
  useSocialStore.setState({ failure: null });
}
