import { Refusal } from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { reduce, type BoothAction } from "../../domain/booth/reduce";
import type { Repositories } from "../../repositories/store";
import { BoothAnnouncer, type BoothChange } from "./boothAnnouncer";
import type { Dependencies } from "../dependencies";
import type { MediaService } from "../media/mediaService";

const BOOTHS_AT_ONCE = 8;

export interface BoothTransaction extends Repositories {
  /** Reduces and saves a booth that this transaction has locked. */
  apply(booth: BoothRecord, action: BoothAction): Promise<BoothRecord>;
  insert(booth: BoothRecord): Promise<void>;
  /** For telling people of anything besides a booth's change. */
  afterCommit(publish: () => void): void;
  /** Sends a preview along with the news of the lock that this transaction has just applied. */
  attachPreview(preview: Uint8Array): void;
}

type Extension = (
  tx: BoothTransaction,
  before: BoothRecord,
  after: BoothRecord,
) => Promise<void>;

const mediaKeysOf = (booth: BoothRecord | null) =>
  booth?.seats.flatMap(({ takes }) => takes.map((take) => take.mediaKey)) ?? [];

/** The one way that a booth changes: lock, reduce, save, commit, and only then publish. */
export class BoothChanges {
  private readonly announcer: BoothAnnouncer;
  private readonly observers: ((change: BoothChange) => void)[] = [];
  private readonly extensions: Extension[] = [];

  constructor(
    private readonly deps: Dependencies,
    private readonly files: MediaService,
  ) {
    this.announcer = new BoothAnnouncer(deps);
  }

  /** Hears of each change that this instance commits. */
  observe(observer: (change: BoothChange) => void): void {
    this.observers.push(observer);
  }

  /** Adds to each change inside its transaction, whichever service makes it. */
  extend(extension: Extension): void {
    this.extensions.push(extension);
  }

  dispatch(boothId: string, action: BoothAction): Promise<BoothRecord> {
    return this.withBooth(boothId, (tx, booth) => tx.apply(booth, action));
  }

  /** One transaction, which begins by locking the booth. */
  withBooth<T>(
    boothId: string,
    work: (tx: BoothTransaction, booth: BoothRecord) => Promise<T>,
  ): Promise<T> {
    return this.transact(async (tx) => {
      const booth = await tx.booths.lock(boothId);
      if (!booth) throw new Refusal("no_such_booth");
      return work(tx, booth);
    });
  }

  /** A few booths at a time, so that they share commits. One that fails does not stop the rest. */
  async dispatchAll(boothIds: string[], action: BoothAction): Promise<void> {
    const failures: unknown[] = [];
    const waiting = boothIds.values();
    const work = async () => {
      for (const id of waiting) {
        // That many failures are an outage, and not one booth's fault.
        if (failures.length >= BOOTHS_AT_ONCE) return;
        await this.dispatch(id, action).catch((error) => failures.push(error));
      }
    };
    await Promise.all(Array.from({ length: BOOTHS_AT_ONCE }, work));
    if (failures.length > 0) throw failures[0];
  }

  /** For a change that spans two booths, or other rows besides. */
  async transact<T>(work: (tx: BoothTransaction) => Promise<T>): Promise<T> {
    const { store, clock } = this.deps;
    let changes: BoothChange[] = [];
    let publications: (() => void)[] = [];
    const result = await store.transaction((repositories) => {
      changes = [];
      publications = [];
      const save = async (before: BoothRecord | null, after: BoothRecord) => {
        await repositories.booths.save(before, after);
        changes.push({ before, after });
      };
      const tx: BoothTransaction = {
        ...repositories,
        insert: (booth) => save(null, booth),
        attachPreview(preview) {
          const change = changes.at(-1);
          if (change) change.preview = preview;
        },
        afterCommit: (publish) => void publications.push(publish),
        apply: async (booth, action) => {
          const next = reduce(booth, action, clock.now());
          if (next === booth) return booth;
          await save(booth, next);
          for (const extension of this.extensions)
            await extension(tx, booth, next);
          return next;
        },
      };
      return work(tx);
    });

    for (const publish of publications) publish();
    // A take can go with its seat from one booth to another.
    const latest = new Map(changes.map(({ after }) => [after.id, after]));
    const kept = [...latest.values()].flatMap(mediaKeysOf);
    // Last first: someone who moves hears of the new seat before the old one ends.
    for (const change of changes.toReversed()) {
      this.announcer.announce(change);
      for (const observer of this.observers) observer(change);
      await this.discardTakes(change, kept);
    }
    return result;
  }

  /** Whoever withdraws is answered once their files are gone. A lock does not wait for its spare takes. */
  private async discardTakes(
    { before, after }: BoothChange,
    kept: string[],
  ): Promise<void> {
    const spare = mediaKeysOf(before).filter((key) => !kept.includes(key));
    const discarded = this.files.discard(spare);
    if (after.state === "closed" || after.seats.length !== before?.seats.length)
      await discarded;
  }
}
