import { Email } from "@booth/protocol";
import * as oidc from "openid-client";
import type { ProviderSettings } from "../config/accountSettings";
import { hashOf } from "./secrets";

const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the question that we asked. */
export interface Checks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches for it. */
  verifiedEmail: string | null;
}

/** One OpenID Connect provider. */
export class IdentityProvider {
  private discovery: Promise<oidc.Configuration> | undefined;

  constructor(readonly settings: ProviderSettings) {}

  async signInUrl(callbackUrl: string, checks: Checks): Promise<string> {
    return oidc.buildAuthorizationUrl(await this.discover(), {
      redirect_uri: callbackUrl,
      scope: "openid email",
      state: checks.state,
      nonce: checks.nonce,
      code_challenge: hashOf(checks.codeVerifier),
      code_challenge_method: "S256",
    }).href;
  }

  /** Takes the address that the provider sent the browser back to. */
  async identify(answer: URL, checks: Checks): Promise<Identity> {
    const config = await this.discover();
    const tokens = await oidc.authorizationCodeGrant(config, answer, {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.codeVerifier,
    });
    const idToken = tokens.claims();
    if (!idToken) throw new Error("The provider sent no ID token.");

    // By the standard, a provider may keep the email for its UserInfo endpoint.
    const { email, email_verified } =
      "email" in idToken || !config.serverMetadata().userinfo_endpoint
        ? idToken
        : await oidc.fetchUserInfo(config, tokens.access_token, idToken.sub);
    // Our tidying must not turn the mailbox that they proved into someone else's.
    const tidied = Email.safeParse(email).data;
    const isSame =
      typeof email === "string" &&
      tidied === email.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
    return {
      issuer: idToken.iss,
      subject: idToken.sub,
      verifiedEmail: email_verified === true && isSame ? tidied : null,
    };
  }

  /** On first use, so that a provider that is down never stops the server from starting. */
  private discover(): Promise<oidc.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    this.discovery ??= oidc
      .discovery(issuer, clientId, clientSecret, undefined, {
        timeout: TIMEOUT_SECONDS,
        // Settings allow plain HTTP only on loopback.
        execute:
          issuer.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
      })
      .catch((error: unknown) => {
        this.discovery = undefined;
        throw error;
      });
    return this.discovery;
  }
}
