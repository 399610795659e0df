import { randomInt } from "node:crypto";
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_REST_MS,
  codeReplaced,
  readInviteCode,
  Refusal,
  type Booth,
  type CommandRequest,
} from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { Repositories } from "../../repositories/store";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { TryLimit, TryLimiter } from "../runtime/tryLimiter";
import type { BoothChanges, BoothTransaction } from "./boothChanges";

const MINUTE_MS = 60 * 1000;

/** Someone signed out has only their address. */
interface Asker {
  userId?: string;
  address: string;
}

/** Looser for an address, since 500 guests may share one and each mistype once. */
const wrongCodeLimits = ({ userId, address }: Asker): TryLimit[] => [
  ...(userId
    ? [{ key: `code:${userId}`, max: 10, windowMs: 10 * MINUTE_MS }]
    : []),
  { key: `code:${address}`, max: 600, windowMs: 60 * MINUTE_MS },
];

/** A code, and the booth that has it or has had it. */
export interface Invite {
  boothId: string;
  code: string;
}

/** The same for a party, which may have been deleted. */
export interface PartyInvite {
  partyId: string;
  code: string;
}

/** Call it with the booth locked, since the code can be replaced after its look-up. */
export function requireCurrentCode(booth: BoothRecord, code: string): void {
  if (booth.code !== code && booth.state !== "closed") throw codeReplaced();
}

/** Makes, finds and replaces invite codes. */
export class CodeService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly tries: TryLimiter,
  ) {}

  async lookUp(caller: Asker, text: string): Promise<Invite | PartyInvite> {
    const code = readInviteCode(text);
    const limits = wrongCodeLimits(caller);
    await this.tries.check(limits);
    const invite = await this.inviteOf(this.deps.store, code);
    if (invite) return invite;
    await this.tries.spend(limits);
    throw new Refusal("no_such_code");
  }

  async freeCode(tx: Repositories): Promise<string> {
    let code = randomCode();
    while (await this.inviteOf(tx, code)) code = randomCode();
    return code;
  }

  /** Gives a locked booth a new code. The old one rests, and says what became of it. */
  async replace(
    tx: BoothTransaction,
    before: BoothRecord,
    request = { userId: before.hostId, oldCode: before.code },
  ): Promise<BoothRecord> {
    const code = await this.freeCode(tx);
    const after = await tx.apply(before, {
      type: "changeCode",
      ...request,
      code,
    });
    if (after.code !== before.code)
      await tx.booths.restCode(before, this.deps.clock.now());
    return after;
  }

  async renew(
    { userId }: Caller,
    { boothId, oldCode }: CommandRequest<"booth:newCode">,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.withBooth(boothId, (tx, locked) =>
      this.replace(tx, locked, { userId, oldCode }),
    );
    return { booth: snapshotOf(booth) };
  }

  private async inviteOf(
    { booths, parties }: Repositories,
    code: string,
  ): Promise<Invite | PartyInvite | undefined> {
    const now = this.deps.clock.now();
    const boothId = await booths.idByCode(code, now - CODE_REST_MS);
    if (boothId) return { boothId, code };
    const partyId = await parties.idByCode(code, now);
    return partyId ? { partyId, code } : undefined;
  }
}

const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");
