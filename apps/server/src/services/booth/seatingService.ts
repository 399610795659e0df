import { randomInt, randomUUID } from "node:crypto";
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_REST_MS,
  DEFAULT_FRAME_ID,
  readInviteCode,
  Refusal,
  type Booth,
  type CommandRequest,
  type Person,
  type WayBack,
} from "@booth/protocol";
import type { Joiner, BoothRecord } from "../../domain/booth/record";
import { openBooth, reduce, type BoothPlan } from "../../domain/booth/reduce";
import {
  holderOfOldCode,
  mayRejoin,
  mayReopen,
} from "../../domain/booth/seating";
import { isSeated, seatOf } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { Repositories } from "../../repositories/store";
import type { BoothChanges, BoothTransaction } from "./boothChanges";
import { additionsOf, type Buyer } from "../account/additions";
import { requireAccount } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { ConnectedCaller } from "./presenceService";
import type { TryLimit, TryLimiter } from "../runtime/tryLimiter";

const WRONG_CODE_WINDOW_MS = 10 * 60 * 1000;

/** Someone signed out has only their address. */
interface Asker {
  userId?: string;
  address: string;
}

/** Looser for an address, since a whole party shares one. */
const wrongCodeLimits = ({ userId, address }: Asker): TryLimit[] => [
  ...(userId
    ? [{ key: `code:${userId}`, max: 10, windowMs: WRONG_CODE_WINDOW_MS }]
    : []),
  { key: `code:${address}`, max: 100, windowMs: WRONG_CODE_WINDOW_MS },
];

type Options = Pick<CommandRequest<"booth:join">, "timeZone" | "leaveCurrent">;

/** Someone on their way to a seat, with their row locked. */
interface Move {
  tx: BoothTransaction;
  joiner: Joiner;
  holdsSeat: boolean;
  /** Locks the booth that they are heading for, along with the one that they sit in. */
  lock: (boothId: string) => Promise<BoothRecord | undefined>;
  /** Gives up the seat that they hold in another booth, or refuses. */
  standUp: () => Promise<void>;
}

/** Every way to take a seat. Each is one transaction, so a move that fails keeps the old seat. */
export class SeatingService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly tries: TryLimiter,
  ) {
    changes.observe(({ before, after }) => {
      const hasStoppedWaiting =
        before?.state === "waiting" && after.state !== "waiting";
      // An offer names the code, so its holders fetch it again when that changes.
      const hasNewCode = before && before.code !== after.code;
      if (after.againOf && (hasStoppedWaiting || hasNewCode))
        void this.endOffers(after.id);
    });
  }

  open(caller: ConnectedCaller, request: CommandRequest<"booth:open">) {
    const { boothId: id, kind, frameStyleId } = request;
    return this.move(requireAccount(caller), request, async (move) => {
      if (!(await ownsFrame(this.deps, caller, move.tx, frameStyleId))) {
        throw new Refusal("not_owned");
      }
      return this.openOnce(move, { id, kind, frameStyleId, againOf: null });
    });
  }

  async join(caller: ConnectedCaller, request: CommandRequest<"booth:join">) {
    const { to } = request;
    const boothId =
      "code" in to ? await this.lookUp(caller, to.code) : to.boothId;
    return this.move(caller, request, async (move) => {
      const booth = await move.lock(boothId);
      const isInvited =
        "code" in to || (booth && mayRejoin(booth, caller.userId));
      if (!isInvited) requireAccount(caller);
      if (!booth || !(isInvited || booth.kind === "lobby"))
        throw new Refusal("no_such_booth");
      return this.sit(move, booth);
    });
  }

  /** Seats someone whom `tx` has just made, and who has no socket yet. */
  async seatNewcomer(
    tx: BoothTransaction,
    boothId: string,
    { userId, timeZone }: { userId: string; timeZone: string },
  ): Promise<Booth> {
    const options = { timeZone, leaveCurrent: false };
    const move = await beginMove(tx, { userId, connection: null }, options);
    const booth = await move.lock(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    return snapshotOf(await this.sit(move, booth));
  }

  resume(caller: ConnectedCaller, request: CommandRequest<"booth:resume">) {
    return this.move(caller, request, async (move) => {
      const booth = await move.lock(request.boothId);
      if (!booth || !seatOf(booth, caller.userId)) {
        throw new Refusal("no_such_booth");
      }
      return this.sit(move, booth);
    });
  }

  again(caller: ConnectedCaller, request: CommandRequest<"booth:again">) {
    return this.gatherAgain(
      caller,
      request,
      request.stripId,
      (booth) =>
        booth.endReason === "archived" &&
        seatOf(booth, caller.userId) !== undefined,
    );
  }

  reopen(caller: ConnectedCaller, request: CommandRequest<"booth:reopen">) {
    return this.gatherAgain(caller, request, request.expiredId, (booth) =>
      mayReopen(booth, caller.userId),
    );
  }

  /** A booth that would refuse the caller is the same as one with no seat free. */
  async wayBack(
    { userId }: ConnectedCaller,
    boothId: string,
  ): Promise<WayBack> {
    const { booths, blocks } = this.deps.store;
    const booth = await booths.find(boothId);
    if (booth && mayReopen(booth, userId)) return "reopen";
    if (booth?.state !== "waiting" || !mayRejoin(booth, userId)) return null;
    const blockedIds = await blocks.among(userId, othersIn(booth, userId));
    return blockedIds.length === 0 ? "rejoin" : null;
  }

  async renewCode(
    { userId }: ConnectedCaller,
    { boothId, oldCode }: CommandRequest<"booth:newCode">,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.transact(async (tx) => {
      const before = await tx.booths.lock(boothId);
      if (!before) throw new Refusal("no_such_booth");
      const code = await this.freeCode(tx);
      const after = await tx.apply(before, {
        type: "changeCode",
        userId,
        oldCode,
        code,
      });
      if (after.code !== before.code) {
        const now = this.deps.clock.now();
        await tx.booths.save(null, holderOfOldCode(before, randomUUID(), now));
      }
      return after;
    });
    return { booth: snapshotOf(booth) };
  }

  /** Opens a booth for the members of a closed one, and offers the others their seats. */
  private async gatherAgain(
    caller: ConnectedCaller,
    request: Options & { boothId: string },
    finishedId: string,
    isAllowed: (finished: BoothRecord) => boolean,
  ) {
    const { userId } = caller;
    let isReopened = false;
    const offeredIds: string[] = [];
    const reply = await this.move(caller, request, async (move) => {
      const { tx } = move;
      // The finished booth's lock makes two members who ask at once take turns.
      const finished = await tx.booths.lock(finishedId);
      if (!finished || !isAllowed(finished)) throw new Refusal("not_found");
      isReopened = finished.endReason === "expired";
      const waitingId = await tx.booths.idWaitingAgain(finished.id);
      const waiting = waitingId && (await move.lock(waitingId));
      if (waiting) return this.sit(move, waiting);

      const keepsFrame = await ownsFrame(
        this.deps,
        caller,
        tx,
        finished.frameStyleId,
      );
      const booth = await this.openOnce(move, {
        id: request.boothId,
        kind: isReopened ? finished.kind : "private",
        frameStyleId: keepsFrame ? finished.frameStyleId : DEFAULT_FRAME_ID,
        lookId: finished.lookId,
        title: finished.title,
        againOf: finished.id,
      });
      const friendIds = othersIn(finished, userId);
      const blockedIds = await tx.blocks.among(userId, friendIds);
      offeredIds.push(...friendIds.filter((id) => !blockedIds.includes(id)));
      for (const id of offeredIds) await tx.offers.make(id, booth.id);
      return booth;
    });

    const { id: boothId, code, seats } = reply.booth;
    const host: Person | undefined = seats[0]?.person;
    if (host) {
      this.deps.publisher.toUsers(offeredIds, "booth:offered", {
        boothId,
        code,
        host,
        isReopened,
      });
    }
    return reply;
  }

  async declineOffer({ userId }: ConnectedCaller, boothId: string) {
    await this.deps.store.offers.remove(userId, boothId);
  }

  private async endOffers(boothId: string): Promise<void> {
    const { store, publisher, log } = this.deps;
    try {
      const holderIds = await store.offers.holderIds(boothId);
      publisher.toUsers(holderIds, "offer:ended", { boothId });
    } catch (err) {
      log.warn({ err }, "The end of an offer could not be announced");
    }
  }

  async lookUp(caller: Asker, text: string): Promise<string> {
    const code = readInviteCode(text);
    const limits = wrongCodeLimits(caller);
    await this.tries.check(limits);
    const boothId = await this.holderOf(this.deps.store, code);
    if (boothId) return boothId;
    await this.tries.spend(limits);
    throw new Refusal("no_such_code");
  }

  private holderOf({ booths }: Repositories, code: string) {
    return booths.idByCode(code, this.deps.clock.now() - CODE_REST_MS);
  }

  private async freeCode(tx: Repositories): Promise<string> {
    let code = randomCode();
    while (await this.holderOf(tx, code)) code = randomCode();
    return code;
  }

  private async move(
    caller: ConnectedCaller,
    options: Options,
    toSeat: (move: Move) => Promise<BoothRecord>,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.transact(async (tx) =>
      toSeat(await beginMove(tx, caller, options)),
    );
    return { booth: snapshotOf(booth) };
  }

  private async sit(move: Move, booth: BoothRecord): Promise<BoothRecord> {
    const { tx, joiner } = move;
    const userId = joiner.person.id;
    // A member who stepped out of Strip Lab still has their seat, however they come back.
    const type = seatOf(booth, userId) ? "resume" : "join";
    const action = { type, ...joiner } as const;

    if (!isSeated(booth, userId)) {
      const strangerIds = type === "join" ? othersIn(booth, userId) : [];
      const isBarred = (await tx.blocks.among(userId, strangerIds)).length > 0;
      // The booth's own refusal comes first, so nobody is asked to leave a seat for a full one.
      if (isBarred || move.holdsSeat)
        reduce(booth, action, this.deps.clock.now());
      if (isBarred) throw new Refusal("barred");
      await move.standUp();
      if (booth.againOf) await tx.offers.remove(userId, booth.id);
    }
    return tx.apply(booth, action);
  }

  private async openOnce(
    move: Move,
    plan: Omit<BoothPlan, "code">,
  ): Promise<BoothRecord> {
    const { tx, joiner } = move;
    const opened = await move.lock(plan.id);
    if (opened) {
      if (isSeated(opened, joiner.person.id)) return this.sit(move, opened);
      throw new Refusal("no_such_booth");
    }

    await move.standUp();
    const code = await this.freeCode(tx);
    const booth = openBooth({ ...plan, code }, joiner, this.deps.clock.now());
    await tx.insert(booth);
    return booth;
  }
}

async function beginMove(
  tx: BoothTransaction,
  { userId, connection }: { userId: string } & Pick<Joiner, "connection">,
  { timeZone, leaveCurrent }: Options,
): Promise<Move> {
  const person = await tx.users.lock(userId);
  if (!person) throw new Refusal("unauthorized");
  const [currentId] = await tx.booths.idsOf(userId, ["seated"]);
  const locked = new Map<string, BoothRecord | undefined>();

  return {
    tx,
    joiner: { person, timeZone, connection },
    holdsSeat: currentId !== undefined,
    async lock(boothId) {
      // Always in one order, so that two people who swap booths cannot deadlock.
      for (const id of new Set([boothId, currentId ?? boothId].sort())) {
        locked.set(id, await tx.booths.lock(id));
      }
      return locked.get(boothId);
    },
    async standUp() {
      const current = currentId && locked.get(currentId);
      if (!current || !isSeated(current, userId)) return;
      if (!leaveCurrent) throw new Refusal("in_another_booth");
      await tx.apply(current, { type: "leave", userId });
    },
  };
}

const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");

const othersIn = (booth: BoothRecord, userId: string): string[] =>
  booth.seats.map((seat) => seat.person.id).filter((id) => id !== userId);

async function ownsFrame(
  deps: Dependencies,
  buyer: Buyer,
  tx: Repositories,
  frameStyleId: string,
): Promise<boolean> {
  const owned = await additionsOf(deps, buyer, tx);
  return owned.some(({ id, kind }) => kind === "frame" && id === frameStyleId);
}
