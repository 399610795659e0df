import { readInviteCode } from "@booth/protocol";
import { z } from "zod";
import { create } from "zustand";
import { SERVER_URL } from "../config/environment";
import { client } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { watchOpenedLinks } from "../services/device/sharing/openedLinks";
import { showError } from "../utils/toast";

const KEY = "invite";
/** Long enough to reset a password on the way. Someone who signs in next week has forgotten it. */
export const KEEP_LINK_MS = 2 * 60 * 60 * 1000;

const KeptInvite = z.object({ code: z.string(), openedAt: z.number() });

interface InviteStore {
  /** Where my own invite links point. */
  origin: string;
  /** The code of a link that was opened, until the server has answered it. */
  pending: string | null;
  /** The same code, while someone signed out would see its page and not Sign in. */
  shown: string | null;
  isLaunchLinkRead: boolean;
  /** A link that got no seat, until Join by code has shown why. */
  refused: { code: string; error: unknown } | null;
}

export const useInviteStore = create<InviteStore>(() => ({
  origin: SERVER_URL,
  pending: null,
  shown: null,
  isLaunchLinkRead: false,
  refused: null,
}));

/** Takes up the link that launched the app, or else one that was kept, and each that comes later. */
export async function restoreInvite(): Promise<void> {
  void watchOpenedLinks(keepInvite).then(() =>
    useInviteStore.setState({ isLaunchLinkRead: true }),
  );
  const kept = await keyValue.read(KEY, KeptInvite);
  if (!kept || Date.now() - kept.openedAt > KEEP_LINK_MS) return;
  useInviteStore.setState(({ pending }) => ({ pending: pending ?? kept.code }));
}

/** The server may have come back as a party, or on another network. */
export async function refreshOrigin(): Promise<void> {
  const origin = await client.invites.origin().catch(() => null);
  if (origin) useInviteStore.setState({ origin });
}

function keepInvite(url: string): void {
  const [address = ""] = url.split(/[?#]/);
  if (!/\/j\//i.test(address)) return;
  try {
    openInvite(readInviteCode(address));
  } catch {
    showError("That invite link is damaged. Ask your friend for the code.");
  }
}

export function openInvite(code: string): void {
  useInviteStore.setState({ pending: code, shown: code });
  void keyValue.write(KEY, { code, openedAt: Date.now() });
}

/** Makes way for Sign in. The seat is taken after that. */
export function hideInvite(): void {
  useInviteStore.setState({ shown: null });
}

/** Forgets the invite, unless a newer link has replaced it. */
export function settleInvite(code: string): void {
  if (useInviteStore.getState().pending !== code) return;
  useInviteStore.setState({ pending: null, shown: null });
  void keyValue.remove(KEY);
}
