import { randomUUID } from "node:crypto";
import {
  Refusal,
  type Booth,
  type CommandReply,
  type CommandRequest,
} from "@booth/protocol";
import type { Connection } from "../../domain/booth/record";
import { isSeated } from "../../domain/booth/seats";
import { endingFor, snapshotOf } from "../../domain/booth/snapshot";
import type { BoothChanges } from "./boothChanges";
import type { Dependencies } from "../dependencies";
import type { Caller } from "../account/sessionService";

export interface ConnectedCaller extends Caller {
  address: string;
  isLocal: boolean;
  connection: Connection;
}

interface Drop {
  boothId: string;
  connectionId: string;
  heardAt: number;
}

/** Who is here. Presence lives in the booth, so every instance sees the same. */
export class PresenceService {
  readonly instanceId = randomUUID();
  private readonly unsavedDrops = new Set<Drop>();

  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
  ) {}

  async sync(
    { userId, connection }: ConnectedCaller,
    { lastBoothId, takeCamera }: CommandRequest<"booth:sync">,
  ): Promise<CommandReply<"booth:sync">> {
    const { store } = this.deps;
    const [boothId] = await store.booths.idsOf(userId, ["seated"]);
    const booth = !boothId
      ? null
      : await this.changes.transact(async (tx) => {
          const found = await tx.booths.lock(boothId);
          if (!found || !isSeated(found, userId)) return null;
          return tx.apply(found, {
            type: "attend",
            userId,
            connection,
            takeCamera,
          });
        });

    const endedId = lastBoothId === booth?.id ? null : lastBoothId;
    const ended = endedId && (await store.booths.find(endedId));
    return {
      booth: booth && snapshotOf(booth),
      ending: endedId
        ? ended
          ? endingFor(ended, userId)
          : { boothId: endedId, reason: "left" }
        : null,
      offer: await store.offers.findOpen(userId),
    };
  }

  /** The booth, if the caller still sits in it. */
  async seatedIn({ userId }: Caller, boothId: string): Promise<Booth | null> {
    const booth = await this.deps.store.booths.find(boothId);
    return booth && isSeated(booth, userId) ? snapshotOf(booth) : null;
  }

  /** What decides whose live frames the caller may see. The frames never come here. */
  async liveAccess({ userId }: Caller, boothId: string) {
    const { booths, blocks } = this.deps.store;
    const booth = await booths.find(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    const memberIds = booth.seats.map(({ person }) => person.id);
    return {
      booth: snapshotOf(booth),
      blockedIds: await blocks.among(userId, memberIds),
    };
  }

  /** Never fails. A drop that cannot be saved is kept, or its seat would be present for ever. */
  async drop(drop: Drop): Promise<void> {
    try {
      await this.changes.dispatch(drop.boothId, { type: "drop", ...drop });
      this.unsavedDrops.delete(drop);
    } catch (err) {
      if (this.unsavedDrops.has(drop)) return;
      this.unsavedDrops.add(drop);
      this.deps.log.warn({ err }, "A dropped connection could not be saved");
    }
  }

  async retryDrops(): Promise<void> {
    for (const drop of [...this.unsavedDrops]) await this.drop(drop);
  }
}
