import {
  FRAME_JPEG_QUALITY,
  PRACTICE_PICTURE_SIDE,
  PRACTICE_POSES,
  Refusal,
  type Animal,
  type Booth,
  type LookId,
} from "@booth/protocol";
import { practicePicture } from "../../adapters/practice/pictures";
import { animalWithId, personOf } from "../../domain/booth/practice";
import type { BoothRecord } from "../../domain/booth/record";
import type { BoothAction } from "../../domain/booth/reduce";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import { waitingBooths, wouldCombine } from "../party/waitingBooths";
import type { BoothChanges, BoothTransaction } from "./boothChanges";
import { requireCurrentCode, type CodeService } from "./codeService";

const FRAME = { side: 240, quality: FRAME_JPEG_QUALITY * 100 };

export const practiceCut = (animal: Animal, pose: number, lookId: LookId) =>
  practicePicture(animal, pose, lookId, {
    side: PRACTICE_PICTURE_SIDE,
    quality: 92,
  });

/** The drawn animals. They have no user, session or file: the reducer plays their part. */
export class PracticeService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
  ) {}

  async add({ userId }: Caller, boothId: string): Promise<{ booth: Booth }> {
    const booth = await this.changes.withBooth(boothId, (tx, locked) =>
      this.seat(tx, locked, { type: "practise", userId }),
    );
    return { booth: snapshotOf(booth) };
  }

  /** Whoever has a booth's code could take its seats themselves, so they may also fill them. */
  async addByCode(code: string, count: number, address: string) {
    const invite = await this.codes.lookUp({ address }, code);
    if ("partyId" in invite)
      throw new Refusal(
        "bad_request",
        "That is a party's code. Practice guests need a booth's own.",
      );
    const { practiceGuests } = await this.changes.withBooth(
      invite.boothId,
      (tx, booth) => {
        requireCurrentCode(booth, invite.code);
        return this.seat(tx, booth, { type: "seatPracticeGuests", count });
      },
    );
    return { names: practiceGuests.map((g) => personOf(g).displayName) };
  }

  async picture(
    { animal, pose }: { animal: Animal; pose: number },
    lookId: LookId,
  ) {
    const bytes = await practiceCut(animal, pose, lookId);
    return { bytes, contentType: "image/jpeg" };
  }

  /** One step of a seat's swaying, if it is a practice guest's. */
  liveFrame(
    personId: string,
    step: number,
    lookId: LookId,
  ): Promise<Uint8Array> | undefined {
    const animal = animalWithId(personId);
    return (
      animal && practicePicture(animal, step % PRACTICE_POSES, lookId, FRAME)
    );
  }

  /** At a party, people come first: those who could share the booth must not be left waiting. */
  private async seat(
    tx: BoothTransaction,
    before: BoothRecord,
    action: BoothAction,
  ): Promise<BoothRecord> {
    const after = await tx.apply(before, action);
    if (after === before || !before.party) return after;
    const now = this.deps.clock.now();
    const party = await tx.parties.find(before.party.id);
    const others = await waitingBooths(tx, party, now, (other) =>
      wouldCombine(tx, before, other, now),
    );
    if (others.length > 0) throw new Refusal("others_waiting");
    return after;
  }
}
