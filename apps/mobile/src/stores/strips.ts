import { Strip, type Booth, type StripPage } from "@booth/protocol";
import { z } from "zod";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { StripFeed } from "../services/strips/stripFeed";
import { sessionBegan, sessionEnded } from "./session";

const ARCHIVE_VIEW_KEY = "archiveView";
const ArchiveView = z.enum(["grid", "list"]);
export type ArchiveView = z.infer<typeof ArchiveView>;

interface StripState {
  /** Strips that were opened or changed in this session, by id. */
  seen: Partial<Record<string, Strip>>;
  /** Booths in Strip Lab that hold a cut of mine. */
  unfinished: Booth[];
  archiveView: ArchiveView;
}

export const useStripStore = create<StripState>(() => ({
  seen: {},
  unfinished: [],
  archiveView: "grid",
}));

function createFeed(
  name: string,
  fetchPage: (cursor?: string) => Promise<StripPage>,
  admits: (strip: Strip) => boolean,
): StripFeed {
  const key = PRIVATE + name;
  return new StripFeed({
    admits,
    readCache: () => keyValue.read(key, z.array(Strip)),
    writeCache: (strips) => keyValue.write(key, strips),
    async fetchPage(cursor) {
      const page = await fetchPage(cursor);
      // Rows that were never scrolled to have their pictures offline too.
      void Promise.allSettled(
        page.items.map(({ thumbnail }) => media.uriOf(thumbnail)),
      );
      return page;
    },
  });
}

export const feeds = {
  rolls: createFeed(
    "rolls",
    (cursor) => client.strips.rolls(cursor),
    () => true,
  ),
  archive: createFeed(
    "archive",
    (cursor) => client.strips.archive(cursor),
    ({ visibility }) => visibility === "shown",
  ),
};
const allFeeds = Object.values(feeds);

/** The newest revision that this device knows of. */
export function knownStrip(id: string): Strip | undefined {
  const listed = allFeeds.flatMap(({ state }) => state.items);
  return [useStripStore.getState().seen[id], ...listed]
    .filter((strip): strip is Strip => strip?.id === id)
    .sort((a, b) => b.revision - a.revision)[0];
}

/** If the server is out of reach, what we have stands: Rolls itself shows the failure. */
export async function refreshUnfinished(): Promise<void> {
  const { token } = client.credentials;
  const unfinished = await client.strips.unfinishedRolls().catch(() => null);
  if (unfinished && token === client.credentials.token)
    useStripStore.setState({ unfinished });
}

export function chooseArchiveView(archiveView: ArchiveView): void {
  useStripStore.setState({ archiveView });
  void Promise.allSettled([keyValue.write(ARCHIVE_VIEW_KEY, archiveView)]);
}

function setSeen(id: string, strip: Strip | undefined): void {
  useStripStore.setState(({ seen }) => ({ seen: { ...seen, [id]: strip } }));
}

/** Feeds the lists and the store from the client and the session. */
export function wireStrips(): void {
  client.strips.seen.on((strip) => {
    if (
      !client.credentials.token ||
      strip.revision < (knownStrip(strip.id)?.revision ?? 0)
    )
      return;
    setSeen(strip.id, strip);
    for (const feed of allFeeds) feed.update(strip);
  });
  client.strips.lost.on((id) => {
    setSeen(id, undefined);
    for (const feed of allFeeds) feed.drop(id);
  });
  client.realtime.on("booth:closed", ({ booth }) => {
    if (booth.endReason !== "archived") return;
    void feeds.rolls.refresh();
    useStripStore.setState(({ unfinished }) => ({
      unfinished: unfinished.filter(({ id }) => id !== booth.id),
    }));
  });

  sessionBegan.on(() => {
    for (const feed of allFeeds) void feed.restore();
  });
  sessionEnded.on(() => {
    useStripStore.setState({ seen: {}, unfinished: [] });
    for (const feed of allFeeds) feed.reset();
  });
  void keyValue.read(ARCHIVE_VIEW_KEY, ArchiveView).then((archiveView) => {
    if (archiveView) useStripStore.setState({ archiveView });
  });
}
