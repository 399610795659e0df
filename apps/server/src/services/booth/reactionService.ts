import { Refusal, type CommandRequest } from "@booth/protocol";
import { requireSeat } from "../../domain/booth/seats";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { LimitService } from "../runtime/limitService";

/** Passes a reaction to the booth's seats. Nothing of it is stored. */
export class ReactionService {
  constructor(
    private readonly deps: Dependencies,
    private readonly limits: LimitService,
  ) {}

  async send(
    { userId }: Caller,
    { boothId, reaction }: CommandRequest<"seat:react">,
  ): Promise<void> {
    if (!this.limits.admitReaction(userId)) throw new Refusal("busy");
    const booth = await this.deps.store.booths.find(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    const seatIndex = requireSeat(booth, userId).index;
    this.deps.publisher.toUsers(
      booth.seats.flatMap((seat) => (seat.left ? [] : seat.person.id)),
      "seat:reacted",
      { boothId, seatIndex, reaction },
    );
  }
}
