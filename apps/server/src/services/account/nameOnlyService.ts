import { createHash } from "node:crypto";
import {
  Refusal,
  type Booth,
  type InviteStatus,
  type Session,
  type SitDown,
} from "@booth/protocol";
import { seatsFilled } from "../../domain/booth/seating";
import type { BoothChanges } from "../booth/boothChanges";
import type { CodeService } from "../booth/codeService";
import type { SeatingService } from "../booth/seatingService";
import type { Dependencies } from "../dependencies";
import type { TryLimiter } from "../runtime/tryLimiter";
import type { AccountStatusService } from "./accountStatusService";
import { signUpsFrom } from "./passwordService";
import type { SessionService } from "./sessionService";

const UNUSED_LIFE_MS = 24 * 60 * 60 * 1000;

/** The same for every repeat of a request, and no clue to the secret that it comes from. */
const userIdOf = (boothId: string, secret: string): string =>
  createHash("sha256")
    .update(`${boothId} ${secret}`)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

/** People who come by an invite and give only a name. */
export class NameOnlyService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
    private readonly seating: SeatingService,
    private readonly sessions: SessionService,
    private readonly accountStatus: AccountStatusService,
    private readonly tries: TryLimiter,
  ) {}

  async status(code: string, address: string): Promise<InviteStatus> {
    const invite = await this.codes.lookUp({ address }, code);
    const booth = await this.deps.store.booths.find(invite.boothId);
    if (!booth || booth.state === "closed") {
      return { state: "ended", seatsFilled: 0 };
    }
    if (booth.code !== invite.code) {
      return { state: "ended", seatsFilled: 0, isReplaced: true };
    }
    const state = booth.state === "waiting" ? "open" : "full";
    return { state, seatsFilled: seatsFilled(booth) };
  }

  /** Makes the user and seats them in one transaction, so a refusal leaves nobody behind. */
  async sitDown(
    code: string,
    { displayName, secret, timeZone }: SitDown,
    address: string,
  ): Promise<Session & { booth: Booth }> {
    const invite = await this.codes.lookUp({ address }, code);
    await this.tries.spend([signUpsFrom(address)]);
    const id = userIdOf(invite.boothId, secret);

    return this.changes.transact(async (tx) => {
      const createdAt = this.deps.clock.now();
      const user = await tx.users.putNameOnly({ id, displayName, createdAt });
      // They have made an account since, which this secret must not open.
      if (!user) throw new Refusal("unauthorized");
      const session = await this.sessions.open(tx, user);
      const booth = await this.seating.seatNewcomer(tx, invite, {
        userId: id,
        timeZone,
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
