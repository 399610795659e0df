import { Refusal, SOCIAL_START_PATH, type SocialProof } from "@booth/protocol";
import type { AuthSessionResult } from "expo-auth-session";
import { SERVER_URL } from "../../../config/environment";

/** Our own server stands between the app and every provider. */
export const BROKER = { authorizationEndpoint: SERVER_URL + SOCIAL_START_PATH };

/** Null when the person backed out, at the provider or by closing its page. */
export function proofOf(
  result: AuthSessionResult,
  codeVerifier: string | undefined,
): SocialProof | null {
  if (!("params" in result) || result.params.error === "access_denied")
    return null;
  const { code } = result.params;
  if (result.type === "success" && code && codeVerifier)
    return { code, codeVerifier };
  throw new Refusal("social_failed");
}
