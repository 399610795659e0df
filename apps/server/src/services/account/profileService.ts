import { randomUUID } from "node:crypto";
import { PORTRAIT_SIDE, Refusal, type Account } from "@booth/protocol";
import { cleanPicture } from "../../adapters/pictures";
import { toPerson } from "../../repositories/personRow";
import { toAccount, type User } from "../../repositories/userRepository";
import type { BoothChanges } from "../booth/boothChanges";
import type { Dependencies } from "../dependencies";
import type { MediaFile, MediaService } from "../media/mediaService";
import type { Uploader } from "../media/storageQuota";
import type { Caller } from "./sessionService";

/** A caller's row is gone only if they were deleted in the middle of their request. */
function accountOf(user: User | undefined): Account {
  if (!user) throw new Refusal("unauthorized");
  return toAccount(user);
}

/** A person's display name and portrait. */
export class ProfileService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly files: MediaService,
  ) {}

  async me({ userId }: Caller): Promise<Account> {
    return accountOf(await this.deps.store.users.find(userId));
  }

  async rename({ userId }: Caller, displayName: string): Promise<Account> {
    return accountOf((await this.update(userId, { displayName })).after);
  }

  /** Null removes the portrait. */
  async setPortrait(
    caller: Uploader,
    upload: Uint8Array | null,
  ): Promise<Account> {
    const portraitKey = upload && (await this.savePicture(caller, upload));
    const portraitId = portraitKey && randomUUID();
    const { before, after } = await this.update(caller.userId, {
      portraitId,
      portraitKey,
    });
    const unused = before ? before.portraitKey : portraitKey;
    if (unused) await this.files.discard([unused]);
    return accountOf(after);
  }

  async readPortrait(personId: string, portraitId: string): Promise<MediaFile> {
    const user = await this.deps.store.users.find(personId);
    if (user?.portraitId !== portraitId || !user.portraitKey) {
      throw new Refusal("not_found");
    }
    return this.files.read(user.portraitKey);
  }

  /** Changes the row, and with it the seat that the others in the booth see. */
  private update(userId: string, fields: Partial<User>) {
    return this.changes.transact(async (tx) => {
      const before = await tx.users.hold(userId);
      const booths = [];
      // Read first, so that the new profile is a change to announce.
      for (const id of (
        await tx.booths.idsOf(userId, ["seated", "out"])
      ).sort()) {
        booths.push(await tx.booths.lock(id));
      }
      const after = await tx.users.update(userId, fields);
      for (const booth of booths) {
        if (!booth || !after) continue;
        const person = toPerson({ ...after, personId: userId });
        await tx.apply(booth, { type: "changeProfile", person });
      }
      return { before, after };
    });
  }

  private async savePicture(
    caller: Uploader,
    upload: Uint8Array,
  ): Promise<string> {
    const square = { width: PORTRAIT_SIDE, height: PORTRAIT_SIDE };
    const bytes = await cleanPicture(upload, { ...square, fit: "cover" });
    return this.files.saveUpload(caller, bytes, "jpg");
  }
}
