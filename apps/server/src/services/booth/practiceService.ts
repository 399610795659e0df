import {
  FRAME_JPEG_QUALITY,
  PRACTICE_PICTURE_SIDE,
  PRACTICE_POSES,
  type Animal,
  type LookId,
} from "@booth/protocol";
import { practicePicture } from "../../adapters/practice/pictures";
import { animalWithId, personOf } from "../../domain/booth/practice";
import type { BoothChanges } from "./boothChanges";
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
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
  ) {}

  /** Whoever has a code could take its seats themselves, so they may also fill them. */
  async addByCode(code: string, count: number, address: string) {
    const invite = await this.codes.lookUp({ address }, code);
    const { practiceGuests } = await this.changes.withBooth(
      invite.boothId,
      (tx, booth) => {
        requireCurrentCode(booth, invite.code);
        return tx.apply(booth, { type: "seatPracticeGuests", count });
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
}
