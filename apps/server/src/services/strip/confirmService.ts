import { Refusal, type Strip, type StripProof } from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { reduce, type BoothAction } from "../../domain/booth/reduce";
import { membersFrom, type StripRecord } from "../../domain/strip/record";
import type { BoothChanges } from "../booth/boothChanges";
import type { Dependencies } from "../dependencies";
import type { Uploader } from "../media/storageQuota";
import type { StripPictureService } from "./stripPictureService";
import { placeToShow, type StripService } from "./stripService";

/** Turns a booth in Strip Lab into a strip. */
export class ConfirmService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly pictures: StripPictureService,
    private readonly strips: StripService,
  ) {}

  async confirm(
    caller: Uploader,
    boothId: string,
    proof: StripProof,
  ): Promise<Strip> {
    const { visibility, stickers } = proof;
    const action: BoothAction = {
      type: "confirm",
      userId: caller.userId,
      visibility,
      stickers,
    };

    // Pictures are made outside the booth's lock, so a member can go meanwhile: then again.
    for (;;) {
      const booth = await this.deps.store.booths.find(boothId);
      if (!booth) throw new Refusal("no_such_booth");
      // A dry run, so that whoever the reducer would refuse costs no decoding.
      reduce(booth, action, this.deps.clock.now());
      if (booth.state === "closed") return this.strips.find(caller, boothId);

      const made = await this.pictures.fromProof(caller, booth, proof);
      await this.pictures.keepIf(made.keys, () =>
        this.archive(booth, action, made),
      );
      if (visibility === "shown") await this.strips.announceToOrganiser(booth);
      if (made.lostSeats.length > 0)
        this.deps.log.warn(
          { boothId },
          "A strip was confirmed without a cut whose file is lost",
        );
    }
  }

  /** False if the pictures no longer fit the booth. */
  private archive(
    drawn: BoothRecord,
    action: BoothAction,
    made: Pick<StripRecord, "keys" | "frameStyleId" | "lostSeats">,
  ): Promise<boolean> {
    return this.changes.transact(async (tx) => {
      const locked = await tx.booths.lock(drawn.id);
      if (!locked || !isAsDrawn(locked, drawn)) return false;
      const booth = await tx.apply(locked, action);
      const { id, poseId, title, shotOn, closedAt, visibilityDraft } = booth;
      if (shotOn === null || closedAt === null)
        throw new Error("An archived booth has its dates.");
      const party: StripRecord["party"] = booth.party && {
        id: booth.party.id,
        keptOff: booth.party.isDeleted ? "deleted" : null,
      };
      await tx.strips.insert({
        id,
        revision: 1,
        edition: 1,
        ...made,
        poseId,
        title,
        shotOn,
        archivedAt: closedAt,
        party,
        shownAt:
          visibilityDraft === "shown"
            ? await placeToShow(tx, { party }, booth.hostId, closedAt)
            : null,
        members: membersFrom(booth),
        practiceSeats: booth.practiceGuests.map(({ index }) => index),
      });
      return true;
    });
  }
}

/** In Strip Lab a cut never changes and a seat never comes, so counting the seats is enough. */
const isAsDrawn = (booth: BoothRecord, drawn: BoothRecord): boolean =>
  booth.state === "lab" && booth.seats.length === drawn.seats.length;
