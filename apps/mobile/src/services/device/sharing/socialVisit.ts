import { SOCIAL_RETURN_PATH, type SocialProof } from "@booth/protocol";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { BROKER, proofOf } from "./socialRequest";

/** Opens the provider in the system's sign-in browser, and waits for it to come back. */
export async function visitProvider(
  providerId: string,
): Promise<SocialProof | null> {
  const request = new AuthRequest({
    clientId: providerId,
    redirectUri: makeRedirectUri({ path: SOCIAL_RETURN_PATH }),
  });
  return proofOf(await request.promptAsync(BROKER), request.codeVerifier);
}

/** Only a browser leaves the app for the visit, and comes back with a launch. */
export function resumeVisit(): Promise<SocialProof | null> {
  return Promise.resolve(null);
}
