import { randomUUID } from "node:crypto";
import type { App } from "../src/app";

/** An account with a profile and a session, without the cost of hashing a password. */
export async function createUser({ deps, services }: App, displayName: string) {
  const userId = randomUUID();
  await deps.store.users.insert({
    id: userId,
    email: `${userId}@example.test`,
    displayName,
    portraitId: null,
    createdAt: deps.clock.now(),
  });
  return { userId, token: await services.sessions.issue(userId) };
}
