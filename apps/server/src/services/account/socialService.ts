import {
  APP_SCHEME,
  Refusal,
  SOCIAL_CALLBACK_PATH,
  SOCIAL_RETURN_PATH,
  type Session,
  type SocialProof,
  type SocialStart,
} from "@booth/protocol";
import type {
  Identity,
  IdentityProvider,
} from "../../adapters/identityProvider";
import { hashOf, newSecret } from "../../adapters/secrets";
import type { Dependencies } from "../dependencies";
import type { IdentityService } from "./identityService";
import { OneTimeSecrets } from "./oneTimeSecrets";
import type { TryLimiter } from "../runtime/tryLimiter";

const MINUTE_MS = 60 * 1000;
const VISIT_MS = 15 * MINUTE_MS;

/** A person's trip to the provider. */
interface Visit {
  app: SocialStart;
  nonce: string;
  codeVerifier: string;
}

function backTo(app: SocialStart, result: Record<string, string>): string {
  const url = new URL(app.redirect_uri);
  for (const [name, value] of Object.entries({ ...result, state: app.state })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

/**
 * Brokers social sign-in, so that the app holds no provider's secret. The app gets back a one-time
 * code, which is worthless without the PKCE verifier that never left it.
 */
export class SocialService {
  private readonly visits: OneTimeSecrets<Visit>;
  private readonly codes: OneTimeSecrets<{
    identity: Identity;
    challenge: string;
  }>;

  constructor(
    private readonly deps: Dependencies,
    private readonly identities: IdentityService,
    private readonly tries: TryLimiter,
  ) {
    this.visits = new OneTimeSecrets(deps, "visit", VISIT_MS);
    this.codes = new OneTimeSecrets(deps, "code", 2 * MINUTE_MS);
  }

  /** Where to send the browser. */
  async start(app: SocialStart, address: string): Promise<string> {
    const provider = this.providerOf(app);
    const phoneReturn = `${APP_SCHEME}://${SOCIAL_RETURN_PATH}`;
    const listed = [
      this.webReturn,
      phoneReturn,
      ...this.deps.settings.appRedirects,
    ];
    if (!listed.includes(app.redirect_uri)) {
      throw new Refusal(
        "bad_request",
        `Social sign-in can't return to this app. Open ${this.deps.settings.publicUrl} instead.`,
      );
    }
    await this.tries.spend([
      { key: `social-from:${address}`, max: 2000, windowMs: VISIT_MS },
    ]);

    const checks = { nonce: newSecret(), codeVerifier: newSecret() };
    const state = await this.visits.issue({ app, ...checks });
    return provider
      .signInUrl(this.callbackUrl, { state, ...checks })
      .catch((error: unknown) => this.fail(app, error));
  }

  /** Takes the query that the provider sent the browser back with, and says where it goes next. */
  async finish(query: string): Promise<string> {
    const answer = new URL(this.callbackUrl + query);
    const state = answer.searchParams.get("state") ?? "";
    const visit = await this.visits.take(state);
    if (!visit) return `${this.webReturn}?error=expired`;
    const { app, ...checks } = visit;
    if (answer.searchParams.get("error") === "access_denied") {
      return backTo(app, { error: "access_denied" });
    }

    try {
      const identity = await this.providerOf(app).identify(answer, {
        state,
        ...checks,
      });
      const challenge = app.code_challenge;
      return backTo(app, {
        code: await this.codes.issue({ identity, challenge }),
      });
    } catch (error) {
      return this.fail(app, error);
    }
  }

  async signIn({ code, codeVerifier }: SocialProof): Promise<Session> {
    const issued = await this.codes.take(code);
    if (issued?.challenge !== hashOf(codeVerifier)) {
      throw new Refusal("social_failed");
    }
    return this.identities.signIn(issued.identity);
  }

  private get webReturn(): string {
    return `${this.origin}/${SOCIAL_RETURN_PATH}`;
  }

  private get callbackUrl(): string {
    return this.origin + SOCIAL_CALLBACK_PATH;
  }

  /** Settings allow no provider without it. */
  private get origin(): string {
    const { publicUrl } = this.deps.settings;
    if (!publicUrl) throw new Refusal("not_found");
    return publicUrl;
  }

  private providerOf({ client_id }: SocialStart): IdentityProvider {
    const provider = this.deps.providers.find(
      ({ settings }) => settings.id === client_id,
    );
    if (!provider) throw new Refusal("not_found");
    return provider;
  }

  private fail(app: SocialStart, err: unknown): string {
    this.deps.log.error(
      { err, provider: app.client_id },
      "Social sign-in failed",
    );
    return backTo(app, { error: "server_error" });
  }
}
