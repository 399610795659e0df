import {
  Refusal,
  type Booth,
  type InviteStatus,
  type Session,
  type SitDown,
} from "@booth/protocol";
import { idFrom } from "../../adapters/secrets";
import { seatsFilled } from "../../domain/booth/seating";
import type { BoothChanges } from "../booth/boothChanges";
import type { CodeService } from "../booth/codeService";
import type { SeatingService } from "../booth/seatingService";
import type { Dependencies } from "../dependencies";
import type { DealingService } from "../party/dealingService";
import type { TryLimiter } from "../runtime/tryLimiter";
import type { AccountStatusService } from "./accountStatusService";
import { signUpsFrom } from "./passwordService";
import type { SessionService } from "./sessionService";

const UNUSED_LIFE_MS = 24 * 60 * 60 * 1000;

/** People who come by an invite and give only a name. */
export class NameOnlyService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
    private readonly seating: SeatingService,
    private readonly dealing: DealingService,
    private readonly sessions: SessionService,
    private readonly accountStatus: AccountStatusService,
    private readonly tries: TryLimiter,
  ) {}

  async status(code: string, address: string): Promise<InviteStatus> {
    const invite = await this.codes.lookUp({ address }, code);
    if ("partyId" in invite) return this.dealing.status(invite);
    const booth = await this.deps.store.booths.find(invite.boothId);
    if (!booth || booth.state === "closed") {
      return { state: "ended", seatsFilled: 0 };
    }
    if (booth.code !== invite.code) {
      return { state: "ended", seatsFilled: 0, isReplaced: true };
    }
    const state = booth.state === "waiting" ? "open" : "full";
    const isAtParty = booth.party && !booth.party.isDeleted;
    return {
      state,
      seatsFilled: seatsFilled(booth),
      ...(isAtParty && { party: { title: booth.title, isBooth: true } }),
    };
  }

  /** Makes the user and seats them in one transaction, so a refusal leaves nobody behind. */
  async sitDown(
    code: string,
    { displayName, secret, ...entry }: SitDown,
    address: string,
  ): Promise<Session & { booth: Booth }> {
    const invite = await this.codes.lookUp({ address }, code);
    const id = idFrom(
      "partyId" in invite ? invite.partyId : invite.boothId,
      secret,
    );

    return this.changes.transact(async (tx) => {
      await this.tries.spendIn(tx, [signUpsFrom(address)]);
      const createdAt = this.deps.clock.now();
      const user = await tx.users.putNameOnly({ id, displayName, createdAt });
      // They have made an account since, which this secret must not open.
      if (!user) throw new Refusal("unauthorized");
      const session = await this.sessions.open(tx, user);
      const booth = await this.seating.seatNewcomer(tx, invite, {
        userId: id,
        ...entry,
      });
      return { ...session, booth };
    });
  }

  /** Deletes those who have had a day, and have no strip and no seat. */
  async removeUnused(): Promise<void> {
    const { store, expiryClock } = this.deps;
    const ids = await store.users.retireUnused(
      expiryClock.now() - UNUSED_LIFE_MS,
    );
    for (const id of ids) await this.accountStatus.delete(id);
  }
}
