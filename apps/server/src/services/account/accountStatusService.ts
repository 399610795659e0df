import { Email, Refusal } from "@booth/protocol";
import type { User } from "../../repositories/userRepository";
import type { BoothService } from "../booth/boothService";
import type { CutRemovalService } from "../strip/cutRemovalService";
import type { Dependencies } from "../dependencies";
import type { MediaService } from "../media/mediaService";
import type { PartyService } from "../party/partyService";
import { RepeatableRequest } from "./repeatableRequest";
import type { SessionService } from "./sessionService";

/** The request by which people delete their own account. */
interface OwnRequest {
  token: string;
  requestKey?: string;
}

/** Suspends and deletes accounts. */
export class AccountStatusService {
  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly booths: BoothService,
    private readonly cutRemovals: CutRemovalService,
    private readonly files: MediaService,
    private readonly parties: PartyService,
  ) {}

  /** For the operator, who knows an email from a person and an id from a report. */
  async find(emailOrId: string): Promise<User> {
    const { users } = this.deps.store;
    const email = Email.safeParse(emailOrId).data;
    const user = await (email
      ? users.findByEmail(email)
      : users.find(emailOrId.trim().toLowerCase()));
    if (user) return user;
    throw new Refusal("not_found", "No account has this email or id.");
  }

  /** Signs the person out everywhere, frees their seat, ends their parties and keeps them out. Their strips stay. */
  async suspend(userId: string): Promise<void> {
    const { store, publisher } = this.deps;
    await store.transaction(async (tx) => {
      await tx.users.changeStatus(userId, "active", "suspended");
      await this.sessions.revokeAll(tx, userId);
    });
    publisher.disconnect(userId);
    for (const boothId of await store.booths.idsOf(userId, ["seated"])) {
      await this.booths.leave({ userId }, boothId);
    }
    await this.parties.stopAllOf(userId);
  }

  unsuspend(userId: string): Promise<void> {
    return this.deps.store.users.changeStatus(userId, "suspended", "active");
  }

  /**
   * The account is closed in one transaction, and its pictures are redone after that. If this is
   * cut short, `finishDeletions` takes it up again. Says whether everything is gone already.
   */
  async delete(userId: string, own?: OwnRequest): Promise<boolean> {
    const { store, publisher } = this.deps;
    await store.transaction(async (tx) => {
      await tx.users.update(userId, {
        standing: "deleting",
        email: null,
        passwordHash: null,
        portraitId: null,
      });
      await tx.identities.removeAllOf(userId);
      await this.sessions.revokeAll(tx, userId);
      if (own) await this.deletionOf(own).markDeleted(tx, userId);
    });
    publisher.disconnect(userId);
    return this.erase(userId);
  }

  /** Answers as `delete` does if this very request ended its session, and else throws `refusal`. */
  async recoverDeletion(refusal: unknown, own: OwnRequest): Promise<boolean> {
    const remaining = await this.deletionOf(own).recover(refusal);
    return remaining ? this.erase(remaining.id) : true;
  }

  async finishDeletions(): Promise<void> {
    for (const userId of await this.deps.store.users.idsBeingDeleted()) {
      await this.erase(userId);
    }
  }

  private deletionOf({ token, requestKey }: OwnRequest): RepeatableRequest {
    return new RepeatableRequest(this.deps, requestKey, `delete ${token}`);
  }

  private async erase(userId: string): Promise<boolean> {
    const { store, log } = this.deps;
    try {
      await this.parties.removeAllOf(userId);
      await this.cutRemovals.removeEverywhere(userId);
      await store.reports.close(userId);
      const portraitKey = await store.users.remove(userId);
      await this.deps.scrub();
      if (portraitKey) await this.files.discard([portraitKey]);
      return true;
    } catch (err) {
      log.error({ err }, "An account's deletion will be tried again");
      return false;
    }
  }
}
