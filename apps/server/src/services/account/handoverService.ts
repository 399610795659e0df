import {
  HANDOVER_MINUTES,
  Refusal,
  type HandoverOwner,
  type Session,
} from "@booth/protocol";
import type { Dependencies } from "../dependencies";
import type { TryLimiter } from "../runtime/tryLimiter";
import { OneTimeSecrets } from "./oneTimeSecrets";
import { RepeatableRequest } from "./repeatableRequest";
import type { Caller, SessionService } from "./sessionService";

const LIFE_MS = HANDOVER_MINUTES * 60 * 1000;

const expired = () =>
  new Refusal(
    "link_expired",
    "This link has expired or been used. Go back to where you got it, and press “Continue in your browser” again.",
  );

/** Carries a signed-in person into another browser, by a code that works once. */
export class HandoverService {
  private readonly codes: OneTimeSecrets<{ userId: string }>;

  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly tries: TryLimiter,
  ) {
    this.codes = new OneTimeSecrets(deps, "handover", LIFE_MS);
  }

  async begin({ userId }: Caller): Promise<{ code: string }> {
    await this.tries.spend([
      { key: `handover:${userId}`, max: 20, windowMs: LIFE_MS },
    ]);
    return { code: await this.codes.issue({ userId }, userId) };
  }

  async owner(code: string): Promise<HandoverOwner> {
    const issued = await this.codes.peek(code);
    const user = issued && (await this.deps.store.users.find(issued.userId));
    if (!user?.displayName) throw expired();
    return { id: user.id, displayName: user.displayName };
  }

  finish(code: string, requestKey?: string): Promise<Session> {
    const request = new RepeatableRequest(
      this.deps,
      requestKey,
      `handover ${code}`,
    );
    return this.redeem(code, request).catch(async (error: unknown) => {
      const user = await request.recover(error);
      if (!user) throw error;
      return this.sessions.openUnchanged(user);
    });
  }

  private async redeem(
    code: string,
    request: RepeatableRequest,
  ): Promise<Session> {
    const { id } = await this.owner(code);
    return this.deps.store.transaction(async (tx) => {
      const user = await tx.users.hold(id);
      if (!user || !(await this.codes.take(code, tx))) throw expired();
      await request.markDone(tx, id);
      return this.sessions.open(tx, user);
    });
  }
}
