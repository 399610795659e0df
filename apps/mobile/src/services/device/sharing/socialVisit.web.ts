import { SOCIAL_RETURN_PATH, type SocialProof } from "@booth/protocol";
import { z } from "zod";
import { explainFailedImport } from "../system/lateCode";
import { BROKER, proofOf } from "./socialRequest";

// The whole page goes to the provider and back. Invites are often opened in a chat app's own
// browser, where a popup cannot report to its opener.

const VISIT_KEY = "socialVisit";
const Visit = z.object({
  clientId: z.string(),
  state: z.string(),
  codeVerifier: z.string(),
});
const redirectUri = `${location.origin}/${SOCIAL_RETURN_PATH}`;
/** Navigation rewrites the address once it starts. */
const launchUrl = location.href;

async function newRequest(config: { clientId: string; state?: string }) {
  const { AuthRequest } = await import("expo-auth-session").catch(
    explainFailedImport,
  );
  return new AuthRequest({ ...config, redirectUri });
}

export async function visitProvider(
  clientId: string,
): Promise<SocialProof | null> {
  const request = await newRequest({ clientId });
  const url = await request.makeAuthUrlAsync(BROKER);
  sessionStorage.setItem(VISIT_KEY, JSON.stringify(Visit.parse(request)));
  location.assign(url);
  return null;
}

export async function resumeVisit(): Promise<SocialProof | null> {
  if (!launchUrl.startsWith(`${redirectUri}?`)) return null;
  const kept = sessionStorage.getItem(VISIT_KEY);
  sessionStorage.removeItem(VISIT_KEY);
  // With nothing kept, this tab began no visit, and the new request's own state will not match.
  const visit = kept ? Visit.parse(JSON.parse(kept)) : undefined;
  const request = await newRequest(visit ?? { clientId: "" });
  return proofOf(request.parseReturnUrl(launchUrl), visit?.codeVerifier);
}
