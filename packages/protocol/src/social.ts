import { z } from "zod";
import { Secret, Session } from "./account";
import type { Endpoint } from "./endpoint";

// Towards the app, the server is a small OAuth server: authorization code with PKCE.

/** The browser goes here, and on to the provider that `client_id` names. */
export const SOCIAL_START_PATH = "/api/social/start";
/** The provider sends it back here. */
export const SOCIAL_CALLBACK_PATH = "/api/social/callback";
/** It ends here, under the web app's origin or the phone app's scheme. */
export const SOCIAL_RETURN_PATH = "signed-in";
export const APP_SCHEME = "sharedphotobooth";

export const SocialStart = z.object({
  client_id: z.string().max(100),
  redirect_uri: z.string().max(500),
  state: Secret,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});
export type SocialStart = z.infer<typeof SocialStart>;

export const SocialProof = z.object({ code: Secret, codeVerifier: Secret });
export type SocialProof = z.infer<typeof SocialProof>;

export const socialApi = {
  socialSignIn: {
    method: "POST",
    path: "/api/social/sessions",
    summary: "Swap a one-time code and its PKCE verifier for a session",
    access: "anyone",
    body: SocialProof,
    reply: Session,
  },
} as const satisfies Record<string, Endpoint>;
