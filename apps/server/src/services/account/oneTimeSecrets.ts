import { hashOf, newSecret } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import type { OneTimeSecret } from "../../repositories/oneTimeSecretRepository";
import type { Dependencies } from "../dependencies";

const payloadOf = <Payload>(issued: OneTimeSecret | undefined) =>
  issued && (JSON.parse(issued.payload) as Payload);

/** Secrets of one kind that work once and expire. They are in the database, so any instance takes them. */
export class OneTimeSecrets<Payload> {
  constructor(
    private readonly deps: Dependencies,
    private readonly kind: string,
    private readonly lifeMs: number,
  ) {}

  /** One that names its user is void once that user's sessions are ended. */
  async issue(payload: Payload, userId: string | null = null): Promise<string> {
    const secret = newSecret();
    await this.deps.store.oneTimeSecrets.insert({
      hash: hashOf(secret),
      kind: this.kind,
      userId,
      payload: JSON.stringify(payload),
      expiresAt: this.deps.clock.now() + this.lifeMs,
    });
    return secret;
  }

  async peek(secret: string): Promise<Payload | undefined> {
    const { store, clock } = this.deps;
    return payloadOf(
      await store.oneTimeSecrets.findLive(
        this.kind,
        hashOf(secret),
        clock.now(),
      ),
    );
  }

  async take(
    secret: string,
    tx: Repositories = this.deps.store,
  ): Promise<Payload | undefined> {
    const now = this.deps.clock.now();
    return payloadOf(
      await tx.oneTimeSecrets.takeLive(this.kind, hashOf(secret), now),
    );
  }
}
