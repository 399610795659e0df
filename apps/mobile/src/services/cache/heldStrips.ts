import {
  pathOfPicture,
  StripPicture,
  type Booth,
  type Strip,
} from "@booth/protocol";
import {
  replaceEqualDeep,
  type Query,
  type QueryCache,
} from "@tanstack/query-core";
import { ownerOf, type MediaService } from "../strips/mediaService";
import { itemsOf, type Pages } from "./pages";

const KINDS_WITH_FILES: unknown[] = ["strip", "strips", "unfinishedRolls"];

function stripsIn({ queryKey: [, kind], state: { data } }: Query): Strip[] {
  if (kind === "strip" && data) return [data as Strip];
  return kind === "strips" ? itemsOf(data as Pages<Strip> | undefined) : [];
}

function filesIn(query: Query): string[] {
  if (query.queryKey[1] === "unfinishedRolls")
    return itemsOf(query.state.data as Pages<Booth> | undefined)
      .flatMap(({ seats }) => seats)
      .flatMap(({ cut }) => (cut ? [cut.picture, cut.preview] : []));
  return stripsIn(query).flatMap((strip) => [
    ...StripPicture.options.map((picture) => pathOfPicture(strip, picture)),
    ...strip.members.flatMap(({ voice }) => voice?.path ?? []),
    ...strip.members.flatMap(({ person }) => person?.portrait ?? []),
  ]);
}

/** A query's data, with each strip as in `newest` and without those that it lacks. */
function revised({ queryKey, state }: Query, newest: Map<string, Strip>) {
  if (queryKey[1] === "strip")
    return newest.get((state.data as Strip).id) ?? null;
  const list = state.data as Pages<Strip>;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.flatMap(({ id }) => newest.get(id) ?? []),
  }));
  return { ...list, pages };
}

/**
 * A strip can be in several queries. All of them show its newest revision, and the device has the
 * files of that revision only, for as long as any of them holds it.
 */
export class HeldStrips {
  private held = new Map<string, Strip>();
  private files = new Set<string>();

  constructor(
    private readonly queries: QueryCache,
    private readonly media: MediaService,
    private readonly tracker: { booth: Booth | null },
  ) {
    queries.subscribe((event) => {
      const query = event.query as Query;
      if (!KINDS_WITH_FILES.includes(query.queryKey[1])) return;
      if (event.type === "removed") this.settle([]);
      if (event.type === "updated" && event.action.type === "success")
        this.settle(stripsIn(query));
    });
  }

  find(id: string): Strip | undefined {
    return this.held.get(id);
  }

  remove(id: string): void {
    this.held.delete(id);
    this.settle([]);
  }

  /** Deletes what no query names: of `before`, and of any strip or booth but the one that I sit in. */
  dropOtherFiles(before?: Set<string>): void {
    this.media.remove((path) => {
      if (this.files.has(path)) return false;
      const owner = ownerOf(path);
      return owner ? owner !== this.tracker.booth?.id : !!before?.has(path);
    });
  }

  private settle(news: Strip[]): void {
    const { held: newest, files: before } = this;
    for (const strip of news) {
      if (strip.revision >= (newest.get(strip.id)?.revision ?? 0))
        newest.set(strip.id, strip);
    }

    const all = this.queries.getAll();
    for (const query of all.filter((query) => stripsIn(query).length > 0)) {
      const data = replaceEqualDeep(query.state.data, revised(query, newest));
      // Unlike `setQueryData`, this leaves a query as stale, or as failed, as it was.
      if (data !== query.state.data) query.setState({ data });
    }
    this.held = new Map(all.flatMap(stripsIn).map((held) => [held.id, held]));
    this.files = new Set(all.flatMap(filesIn));
    if ([...before].some((path) => !this.files.has(path)))
      this.dropOtherFiles(before);
  }
}
