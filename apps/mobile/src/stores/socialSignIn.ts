import type { SocialProof } from "@booth/protocol";
import { create } from "zustand";
import { client } from "../services/appClient";
import {
  resumeVisit,
  visitProvider,
} from "../services/device/sharing/socialVisit";
import { wordsOf } from "../utils/words/wordsOf";
import { beginSession } from "./session";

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
    if (proof) await beginSession(await client.accounts.signInSocially(proof));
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

export function resumeSocialSignIn(): Promise<void> {
  return signInAfter(resumeVisit());
}

export function dismissSocialFailure(): void {
  useSocialStore.setState({ failure: null });
}
