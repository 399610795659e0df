import {
  DEFAULT_FRAME_ID,
  Refusal,
  type Booth,
  type CommandRequest,
  type PartyEntry,
  type WayBack,
} from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { removedIdsOf } from "../../domain/booth/removals";
import { mayRejoin, mayReopen } from "../../domain/booth/seating";
import { isRemoved, othersIn, seatOf } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import { boothPlanOf, hasEnded } from "../../domain/party/record";
import { ownsFrame } from "../account/additions";
import { requireAccount } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import { isBarredFrom } from "../party/access";
import type { DealingService } from "../party/dealingService";
import type { BoothTransaction } from "./boothChanges";
import {
  requireCurrentCode,
  type CodeService,
  type Invite,
  type PartyInvite,
} from "./codeService";
import {
  beginMove,
  type Move,
  type MoveOptions,
  type MoveService,
} from "./moveService";
import type { OfferService } from "./offerService";
import type { ConnectedCaller } from "./presenceService";

/** Every way to ask for a seat, and who may take it. */
export class SeatingService {
  constructor(
    private readonly deps: Dependencies,
    private readonly moves: MoveService,
    private readonly codes: CodeService,
    private readonly offers: OfferService,
    private readonly dealing: DealingService,
  ) {}

  open(caller: ConnectedCaller, request: CommandRequest<"booth:open">) {
    const { boothId: id, kind, frameStyleId } = request;
    return this.moves.run(requireAccount(caller), request, async (move) => {
      if (!(await ownsFrame(this.deps, caller, move.tx, frameStyleId))) {
        throw new Refusal("not_owned");
      }
      return this.moves.openOnce(move, {
        id,
        kind,
        frameStyleId,
        againOf: null,
      });
    });
  }

  async join(caller: ConnectedCaller, request: CommandRequest<"booth:join">) {
    const { to } = request;
    if ("code" in to) {
      const invite = await this.codes.lookUp(caller, to.code);
      return this.moves.run(caller, request, (move) =>
        this.follow(move, invite),
      );
    }
    if ("partyId" in to) {
      return this.moves.run(caller, request, (move) =>
        this.dealing.byId(move, to.partyId),
      );
    }
    return this.moves.run(caller, request, async (move) => {
      const booth = await move.lock(to.boothId);
      const isInvited = booth && mayRejoin(booth, caller.userId);
      if (!isInvited) requireAccount(caller);
      if (!booth || !(isInvited || booth.kind === "lobby"))
        throw new Refusal("no_such_booth");
      return this.moves.sit(move, booth);
    });
  }

  /** Seats someone whom `tx` has just made, and who has no socket yet. */
  async seatNewcomer(
    tx: BoothTransaction,
    invite: Invite | PartyInvite,
    { userId, ...entry }: { userId: string; timeZone: string } & PartyEntry,
  ): Promise<Booth> {
    // After a lost reply to "Sit down", they may press "Our own booth".
    const options = { ...entry, leaveCurrent: entry.ownBooth ?? false };
    const move = await beginMove(tx, { userId, connection: null }, options);
    return snapshotOf(await this.follow(move, invite));
  }

  resume(caller: ConnectedCaller, request: CommandRequest<"booth:resume">) {
    return this.moves.run(caller, request, async (move) => {
      const booth = await move.lock(request.boothId);
      if (!booth || !seatOf(booth, caller.userId)) {
        throw new Refusal("no_such_booth");
      }
      return this.moves.sit(move, booth);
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
    if (booth && (await isBarredFrom(this.deps.store, booth.party, userId)))
      return null;
    if (booth && mayReopen(booth, userId)) return "reopen";
    if (booth?.state !== "waiting" || !mayRejoin(booth, userId)) return null;
    const blockedIds = await blocks.among(userId, othersIn(booth, userId));
    return blockedIds.length === 0 ? "rejoin" : null;
  }

  private async follow(
    move: Move,
    invite: Invite | PartyInvite,
  ): Promise<BoothRecord> {
    if ("partyId" in invite) return this.dealing.byCode(move, invite);
    const { boothId, code } = invite;
    const booth = await move.lock(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    const userId = move.joiner.person.id;
    // The new code would make no difference to any of these, so they are not sent to ask for it.
    const isKnown =
      seatOf(booth, userId) !== undefined ||
      mayRejoin(booth, userId) ||
      isRemoved(booth, userId);
    if (!isKnown) requireCurrentCode(booth, code);
    return this.moves.sit(move, booth);
  }

  /** Opens a booth for the members of a closed one, and offers the others their seats. */
  private gatherAgain(
    caller: ConnectedCaller,
    request: MoveOptions & { boothId: string },
    finishedId: string,
    isAllowed: (finished: BoothRecord) => boolean,
  ) {
    const { userId } = caller;
    return this.moves.run(caller, request, async (move) => {
      const { tx } = move;
      // The finished booth's lock makes two members who ask at once take turns.
      const finished = await tx.booths.lock(finishedId);
      if (!finished || !isAllowed(finished)) throw new Refusal("not_found");
      const isReopened = finished.endReason === "expired";
      const party =
        finished.party && (await tx.parties.lock(finished.party.id));
      const waitingId = await tx.booths.idWaitingAgain(finished.id);
      const waiting = waitingId && (await move.lock(waitingId));
      if (waiting) return this.moves.sit(move, waiting);

      const keepsFrame = await ownsFrame(
        this.deps,
        caller,
        tx,
        finished.frameStyleId,
      );
      const staysAtParty = party && !hasEnded(party, this.deps.clock.now());
      const isDealt = isReopened && finished.party?.isDealt === true;
      const booth = await this.moves.openOnce(move, {
        id: request.boothId,
        kind: isReopened ? finished.kind : "private",
        frameStyleId: keepsFrame ? finished.frameStyleId : DEFAULT_FRAME_ID,
        lookId: finished.lookId,
        title: finished.title,
        againOf: finished.id,
        removedIds: removedIdsOf(finished),
        ...(staysAtParty && boothPlanOf(party, isDealt)),
      });
      const friendIds = othersIn(finished, userId);
      await this.offers.make(tx, booth, { friendIds, isReopened });
      return booth;
    });
  }
}
