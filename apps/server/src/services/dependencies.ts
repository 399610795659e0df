import type { ServerEvent, ServerPayload } from "@booth/protocol";
import type { Logger } from "pino";
import type { BackdropMaker } from "../adapters/backdrop/backdropMaker";
import type { Clock } from "../adapters/clock";
import type { DiskSpace } from "../adapters/diskSpace";
import type { ExpiryClock } from "../adapters/expiryClock";
import type { IdentityProvider } from "../adapters/identityProvider";
import type { Mailer } from "../adapters/mailer";
import type { MediaStore } from "../adapters/mediaStore";
import type { ReceiptVerifier } from "../adapters/receiptVerifier";
import type { Settings } from "../config/settings";
import type { Store } from "../repositories/store";

/** Reaches people on whichever instance they are connected to. Call it after the commit. */
export interface Publisher {
  toUsers<E extends ServerEvent>(
    userIds: string[],
    event: E,
    payload: ServerPayload<E>,
  ): void;
  /** Ends the live frames between two members of a booth. Neither is told. */
  block(boothId: string, userId: string, otherId: string): void;
  /** Makes a user's devices shake hands again, which a revoked token fails. */
  disconnect(userId: string): void;
  /** The same for every socket of this instance. */
  disconnectLocal(): void;
  /** Events may have been lost, so every phone in a booth is told how that booth stands. */
  catchUp(): void;
}

export interface Dependencies {
  settings: Settings;
  store: Store;
  /** Removes the copies of deleted rows that the database's own files still hold. */
  scrub: () => Promise<void>;
  /** Ends a scrub that a reader, such as a backup, held up. */
  finishScrub: () => Promise<void>;
  /** Of the local disks that hold the database or the media. */
  diskSpace: () => Promise<DiskSpace[]>;
  media: MediaStore;
  backdrops: Pick<BackdropMaker, "make" | "warmUp" | "stop">;
  mailer: Mailer | null;
  providers: IdentityProvider[];
  verifiers: ReceiptVerifier[];
  clock: Clock;
  expiryClock: ExpiryClock;
  publisher: Publisher;
  log: Logger;
}
