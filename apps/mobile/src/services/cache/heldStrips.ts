import { pathOfPicture, StripPicture, type Strip } from "@booth/protocol";
import {
  replaceEqualDeep,
  type Query,
  type QueryClient,
} from "@tanstack/query-core";
import type { MediaService } from "../strips/mediaService";
import { itemsOf, type Pages } from "./pages";

const filesOf = (strip: Strip): string[] => [
  ...StripPicture.options.map((picture) => pathOfPicture(strip, picture)),
  ...strip.members.flatMap(({ voice }) => voice?.path ?? []),
];

const portraitsOf = (strip: Strip | undefined): string[] =>
  strip?.members.flatMap(({ person }) => person?.portrait ?? []) ?? [];

function stripsIn({ queryKey: [, kind], state: { data } }: Query): Strip[] {
  if (kind === "strip" && data) return [data as Strip];
  return kind === "strips" ? itemsOf(data as Pages<Strip> | undefined) : [];
}

/** A query's data, with each strip as in `newest` and without those that it lacks. */
function revised(
  { queryKey: [, kind], state }: Query,
  newest: Map<string, Strip>,
) {
  if (kind === "strip") return newest.get((state.data as Strip).id) ?? null;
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

  constructor(
    private readonly queryClient: QueryClient,
    private readonly media: MediaService,
  ) {
    queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (query.queryKey[1] !== "strip" && query.queryKey[1] !== "strips")
        return;
      if (event.type === "removed") this.settle([]);
      if (event.type === "updated" && event.action.type === "success")
        this.settle(stripsIn(query));
    });
  }

  find(id: string): Strip | undefined {
    return this.held.get(id);
  }

  remove(id: string): void {
    this.settle([], id);
    this.media.keepOnly([id], []);
  }

  private settle(news: Strip[], removedId = ""): void {
    const before = this.held;
    const newest = new Map(before);
    newest.delete(removedId);
    for (const strip of news) {
      if (strip.revision >= (before.get(strip.id)?.revision ?? 0))
        newest.set(strip.id, strip);
    }

    const queries = this.queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => stripsIn(query).length > 0 });
    for (const query of queries) {
      const data = replaceEqualDeep(query.state.data, revised(query, newest));
      // Unlike `setQueryData`, this leaves a query as stale, or as failed, as it was.
      if (data !== query.state.data) query.setState({ data });
    }
    this.held = new Map(
      queries.flatMap(stripsIn).map((strip) => [strip.id, strip]),
    );
    this.dropOldFiles(before);
  }

  private dropOldFiles(before: Map<string, Strip>): void {
    const strips = [...this.held.values()];
    const redrawn = strips.filter(
      ({ id, print }) => before.get(id)?.print !== print,
    );
    const goneIds = [...before.keys()].filter((id) => !this.held.has(id));
    this.media.keepOnly(
      [...goneIds, ...redrawn.map(({ id }) => id)],
      redrawn.flatMap(filesOf),
    );
    this.media.drop(
      strips.flatMap((strip) =>
        portraitsOf(before.get(strip.id)).filter(
          (path) => !portraitsOf(strip).includes(path),
        ),
      ),
    );
  }
}
