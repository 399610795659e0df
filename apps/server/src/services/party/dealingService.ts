import { randomUUID } from "node:crypto";
import { partyCodeReplaced, Refusal, type InviteStatus } from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import {
  boothPlanOf,
  hasEnded,
  type PartyRecord,
} from "../../domain/party/record";
import type { PartyInvite } from "../booth/codeService";
import type { Move, MoveService } from "../booth/moveService";
import type { Dependencies } from "../dependencies";
import { isBarredFrom, requireAtParty } from "./access";
import { wouldDeal } from "./waitingBooths";

/**
 * Chooses a booth for a party's guest, and leaves the rest to seating. The party's lock makes
 * guests take turns on every instance, so two never open a booth each where one would do.
 */
export class DealingService {
  constructor(
    private readonly deps: Dependencies,
    private readonly moves: MoveService,
  ) {}

  async status({ partyId, code }: PartyInvite): Promise<InviteStatus> {
    const { store, clock } = this.deps;
    const party = await store.parties.find(partyId);
    const ended = {
      state: "ended",
      seatsFilled: 0,
      party: { title: "", isBooth: false },
    } as const;
    if (!party || hasEnded(party, clock.now())) return ended;
    if (party.code !== code) return { ...ended, isReplaced: true };
    const [fullest] = await store.booths.dealtAt(partyId, clock.now());
    return {
      state: "open",
      seatsFilled: fullest?.seatsFilled ?? 0,
      party: { title: party.title, isBooth: false },
    };
  }

  async byCode(
    move: Move,
    { partyId, code }: PartyInvite,
  ): Promise<BoothRecord> {
    const party = await move.tx.parties.lock(partyId);
    const held = await this.heldSeat(move, partyId);
    if (held) return held;
    this.requireGoingOn(party);
    if (party.code !== code) throw partyCodeReplaced();
    // Asked of a returning guest too, so that opening the link never seats anyone by itself.
    if (move.options.knowsParty) return this.deal(move, party);
    const isBarred = await isBarredFrom(move.tx, party, move.joiner.person.id);
    throw new Refusal(isBarred ? "party_barred" : "party_notice");
  }

  /** "Another strip". It needs no code, so replacing that shuts no guest out. */
  async byId(move: Move, partyId: string): Promise<BoothRecord> {
    const { tx, joiner } = move;
    const party = await requireAtParty(
      tx,
      joiner.person.id,
      await tx.parties.lock(partyId),
    );
    const held = await this.heldSeat(move, partyId);
    if (held) return held;
    this.requireGoingOn(party);
    return this.deal(move, party);
  }

  private requireGoingOn(party: PartyRecord | undefined): asserts party {
    if (!party || hasEnded(party, this.deps.clock.now()))
      throw new Refusal("party_ended");
  }

  /** A repeat finds the seat that the first try took. */
  private async heldSeat(
    move: Move,
    partyId: string,
  ): Promise<BoothRecord | undefined> {
    const userId = move.joiner.person.id;
    const booth = move.holdsSeat
      ? await move.tx.booths.lockSeatedIn(userId)
      : undefined;
    if (booth?.party?.id !== partyId) return undefined;
    const isTheirOwn = booth.hostId === userId && !booth.party.isDealt;
    return move.options.ownBooth && !isTheirOwn
      ? undefined
      : this.moves.sit(move, booth);
  }

  private async deal(move: Move, party: PartyRecord): Promise<BoothRecord> {
    const isDealt = !move.options.ownBooth;
    const fullest = isDealt && (await this.lockFullest(move, party));
    if (fullest) return this.moves.sit(move, fullest);
    return this.moves.openOnce(move, {
      ...boothPlanOf(party, isDealt),
      id: randomUUID(),
      againOf: null,
    });
  }

  private async lockFullest(
    { tx, joiner, lock }: Move,
    party: PartyRecord,
  ): Promise<BoothRecord | undefined> {
    const now = this.deps.clock.now();
    for (const { id } of await tx.booths.dealtAt(party.id, now)) {
      // Judged under its lock, since someone with the booth's own code may have come first.
      const booth = await lock(id);
      if (booth && (await wouldDeal(tx, joiner.person.id, booth, now)))
        return booth;
    }
  }
}
