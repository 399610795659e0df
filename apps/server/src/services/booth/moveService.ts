import { Refusal, type Booth, type CommandRequest } from "@booth/protocol";
import type { BoothRecord, Joiner } from "../../domain/booth/record";
import { openBooth, reduce, type BoothPlan } from "../../domain/booth/reduce";
import { isSeated, othersIn, seatOf } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { Dependencies } from "../dependencies";
import { admit } from "../party/access";
import type { BoothChanges, BoothTransaction } from "./boothChanges";
import type { CodeService } from "./codeService";
import type { ConnectedCaller } from "./presenceService";

export type MoveOptions = Omit<CommandRequest<"booth:join">, "to">;

/** Someone on their way to a seat, with their row locked. */
export interface Move {
  tx: BoothTransaction;
  joiner: Joiner;
  options: MoveOptions;
  holdsSeat: boolean;
  /** Locks the booth that they are heading for, along with the one that they sit in. */
  lock: (boothId: string) => Promise<BoothRecord | undefined>;
  /** Gives up the seat that they hold in another booth, or refuses. */
  standUp: () => Promise<void>;
}

/** Moves a person into a seat. Each move is one transaction, so one that fails keeps the old seat. */
export class MoveService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
  ) {}

  async run(
    caller: ConnectedCaller,
    options: MoveOptions,
    toSeat: (move: Move) => Promise<BoothRecord>,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.transact(async (tx) =>
      toSeat(await beginMove(tx, caller, options)),
    );
    return { booth: snapshotOf(booth) };
  }

  async sit(move: Move, booth: BoothRecord): Promise<BoothRecord> {
    const { tx, joiner } = move;
    const userId = joiner.person.id;
    // A member who stepped out of Strip Lab still has their seat, however they come back.
    const type = seatOf(booth, userId) ? "resume" : "join";
    const action = { type, ...joiner } as const;

    if (!isSeated(booth, userId)) {
      const strangerIds = type === "join" ? othersIn(booth, userId) : [];
      const isBarred = (await tx.blocks.among(userId, strangerIds)).length > 0;
      // The booth's own refusal comes first, so nobody is asked to leave a seat for a full one.
      if (isBarred || move.holdsSeat || booth.party)
        reduce(booth, action, this.deps.clock.now());
      if (isBarred) throw new Refusal("barred");
      if (type === "join") await this.admit(move, booth);
      await move.standUp();
      if (booth.againOf) await tx.offers.remove(userId, booth.id);
    }
    return tx.apply(booth, action);
  }

  async openOnce(
    move: Move,
    plan: Omit<BoothPlan, "code">,
  ): Promise<BoothRecord> {
    const { tx, joiner } = move;
    const opened = await move.lock(plan.id);
    if (opened) {
      if (isSeated(opened, joiner.person.id)) return this.sit(move, opened);
      throw new Refusal("no_such_booth");
    }

    await this.admit(move, plan);
    await move.standUp();
    const code = await this.codes.freeCode(tx);
    const booth = openBooth({ ...plan, code }, joiner, this.deps.clock.now());
    await tx.insert(booth);
    return booth;
  }

  private admit(
    { tx, joiner, options }: Move,
    { party }: Pick<BoothPlan, "party">,
  ): Promise<void> {
    const { knowsParty = false } = options;
    return admit(
      tx,
      party,
      { userId: joiner.person.id, knowsParty },
      this.deps.clock.now(),
    );
  }
}

export async function beginMove(
  tx: BoothTransaction,
  { userId, connection }: { userId: string } & Pick<Joiner, "connection">,
  options: MoveOptions,
): Promise<Move> {
  const { timeZone, leaveCurrent, leaveEffect } = options;
  const person = await tx.users.lock(userId);
  if (!person) throw new Refusal("unauthorized");
  const [currentId] = await tx.booths.idsOf(userId, ["seated"]);
  const locked = new Map<string, BoothRecord | undefined>();

  return {
    tx,
    joiner: { person, timeZone, connection },
    options,
    holdsSeat: currentId !== undefined,
    async lock(boothId) {
      // Always in one order, so that two people who swap booths cannot deadlock.
      for (const id of new Set([boothId, currentId ?? boothId].sort())) {
        locked.set(id, await tx.booths.lock(id));
      }
      return locked.get(boothId);
    },
    async standUp() {
      const current = currentId && (await tx.booths.lockSeatedIn(userId));
      if (!current) return;
      if (!leaveCurrent) throw new Refusal("in_another_booth");
      await tx.apply(current, { type: "leave", userId, leaveEffect });
    },
  };
}
