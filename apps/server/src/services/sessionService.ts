import { createHash, randomBytes } from "node:crypto";
import { Refusal } from "@booth/protocol";
import type { Dependencies } from "./dependencies";

const SESSION_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

export interface Caller {
  userId: string;
}

const hashOf = (token: string) =>
  createHash("sha256").update(token).digest("base64url");

export class SessionService {
  constructor(private readonly deps: Dependencies) {}

  async issue(userId: string): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    await this.deps.store.sessions.insert({
      tokenHash: hashOf(token),
      userId,
      expiresAt: this.deps.clock.now() + SESSION_LIFE_MS,
    });
    return token;
  }

  async authenticate(
    token: string,
    access: "account" | "person",
  ): Promise<Caller> {
    const { store, clock } = this.deps;
    const session = await store.sessions.findLive(hashOf(token), clock.now());
    if (!session) throw new Refusal("unauthorized");
    if (access === "person" && session.displayName === null) {
      throw new Refusal("profile_needed");
    }
    return { userId: session.userId };
  }
}
