import type { Strip, StripPage } from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";
import { ownerOf, type MediaService } from "./mediaService";
import { StripFeed } from "./stripFeed";

type ListName = "rolls" | "archive";

/** Where the lists wait for the next launch. */
export interface ListCache {
  read(list: ListName): Promise<Strip[] | null>;
  write(list: ListName, strips: Strip[]): Promise<void>;
}

const filesOf = ({ cover, print, thumbnail, members }: Strip): string[] => [
  cover,
  print,
  thumbnail,
  ...members.flatMap(({ voice }) => voice?.path ?? []),
];

const portraitsOf = (strip: Strip | null | undefined): string[] =>
  strip?.members.flatMap(({ person }) => person?.portrait ?? []) ?? [];

/**
 * The strips on this device: Rolls, the Archive, those that were opened, and their files. Whatever
 * the server says of a strip reaches all of them, so that nothing withdrawn stays behind.
 */
export class StripLibrary {
  readonly rolls: StripFeed;
  readonly archive: StripFeed;
  readonly changed = new Signal();
  /** The server's last word on each strip in this session. Null if it is out of my reach. */
  private readonly described = new Map<string, Strip | null>();
  private readonly feeds: StripFeed[];

  constructor(
    { strips, credentials }: Pick<Client, "strips" | "credentials">,
    private readonly media: MediaService,
    cache: ListCache,
  ) {
    const feedOf = (list: ListName, admits: (strip: Strip) => boolean) =>
      new StripFeed({
        admits,
        newest: (strip) => this.described.get(strip.id) ?? strip,
        readCache: () => cache.read(list),
        writeCache: (items) => cache.write(list, items),
        fetchPage: async (cursor, limit): Promise<StripPage> => {
          const page = await strips[list](cursor, limit);
          this.learn(page.items);
          return page;
        },
      });
    const isMine = ({ members }: Strip) =>
      members.some(({ person }) => person?.id === credentials.userId);
    this.rolls = feedOf("rolls", isMine);
    this.archive = feedOf("archive", (strip) => strip.visibility === "shown");
    this.feeds = [this.rolls, this.archive];

    for (const feed of this.feeds) feed.changed.on(() => this.changed.emit());
    this.rolls.withdrawn.on((rows) => this.forget(rows));
    this.archive.withdrawn.on((rows) =>
      this.forget(rows.filter((strip) => !isMine(strip))),
    );
    strips.seen.on((strip) => this.learn([strip]));
    strips.lost.on((id) => this.lose(id));
    // A file that is refused is the first sign that its strip has changed.
    media.refused.on((path) => {
      const id = ownerOf(path);
      if (this.find(id)) void Promise.allSettled([strips.find(id)]);
    });
  }

  /** Null if the server has refused it, and undefined if nothing is known. */
  find(id: string): Strip | null | undefined {
    if (this.described.has(id)) return this.described.get(id);
    return this.feeds
      .flatMap(({ state }) => state.items.find((row) => row.id === id) ?? [])
      .sort((a, b) => b.revision - a.revision)[0];
  }

  restore(): void {
    for (const feed of this.feeds) void feed.restore();
  }

  reset(): void {
    this.described.clear();
    for (const feed of this.feeds) feed.reset();
  }

  private learn(strips: Strip[]): void {
    const news = strips
      .map((strip) => ({ strip, old: this.find(strip.id) }))
      .filter(({ strip, old }) => strip.revision >= (old?.revision ?? 0));
    const newFiles = news
      .map(({ strip }) => strip)
      .filter(({ id, print }) => this.described.get(id)?.print !== print);
    const revised = news.filter(
      ({ strip, old }) => old && JSON.stringify(old) !== JSON.stringify(strip),
    );

    for (const { strip } of news) this.described.set(strip.id, strip);
    for (const feed of this.feeds)
      feed.revise(revised.map(({ strip }) => strip.id));
    this.media.drop(
      revised.flatMap(({ strip, old }) =>
        portraitsOf(old).filter((path) => !portraitsOf(strip).includes(path)),
      ),
    );
    this.media.keepOnly(
      newFiles.map(({ id }) => id),
      newFiles.flatMap(filesOf),
    );
    // Rows that are never scrolled to have their pictures offline too.
    void Promise.allSettled(
      newFiles.map(({ thumbnail }) => this.media.uriOf(thumbnail)),
    );
    this.changed.emit();
  }

  private lose(id: string): void {
    this.described.set(id, null);
    this.media.keepOnly([id], []);
    for (const feed of this.feeds) feed.drop([id]);
    this.changed.emit();
  }

  /** A strip that left one list may still be in the other, but not as it was. */
  private forget(rows: Strip[]): void {
    const ids = rows
      .filter((row) => (this.find(row.id)?.revision ?? 0) <= row.revision)
      .map(({ id }) => id);
    for (const id of ids) this.described.delete(id);
    for (const feed of this.feeds) feed.drop(ids);
    this.media.keepOnly(ids, []);
    this.changed.emit();
  }
}
