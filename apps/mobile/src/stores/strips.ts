import { Strip, type Booth } from "@booth/protocol";
import { z } from "zod";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { StripLibrary } from "../services/strips/stripLibrary";
import { sessionBegan, sessionEnded } from "./session";

const ARCHIVE_VIEW_KEY = "archiveView";
const ArchiveView = z.enum(["grid", "list"]);
export type ArchiveView = z.infer<typeof ArchiveView>;

interface StripState {
  /** Booths in Strip Lab that hold a cut of mine. */
  unfinished: Booth[];
  archiveView: ArchiveView;
}

export const useStripStore = create<StripState>(() => ({
  unfinished: [],
  archiveView: "grid",
}));

export const library = new StripLibrary(client, media, {
  read: (list) => keyValue.read(PRIVATE + list, z.array(Strip)),
  write: (list, strips) => keyValue.write(PRIVATE + list, strips),
});

const filesOf = (booths: Booth[]): string[] =>
  booths
    .flatMap(({ seats }) => seats.flatMap(({ cut }) => cut ?? []))
    .flatMap(({ picture, preview }) => [picture, preview]);

function setUnfinished(unfinished: Booth[]): void {
  const kept = filesOf(unfinished);
  const before = filesOf(useStripStore.getState().unfinished);
  media.drop(before.filter((path) => !kept.includes(path)));
  useStripStore.setState({ unfinished });
}

/** If the server is out of reach, what we have stands: Rolls itself shows the failure. */
export function refreshUnfinished(): Promise<void> {
  return client.strips.unfinishedRolls().then(setUnfinished, () => undefined);
}

export function chooseArchiveView(archiveView: ArchiveView): void {
  useStripStore.setState({ archiveView });
  void Promise.allSettled([keyValue.write(ARCHIVE_VIEW_KEY, archiveView)]);
}

/** Feeds the lists and the store from the client and the session. */
export function wireStrips(): void {
  client.realtime.on("booth:closed", ({ booth }) => {
    if (booth.endReason !== "archived") return;
    void library.rolls.refresh();
    const { unfinished } = useStripStore.getState();
    setUnfinished(unfinished.filter(({ id }) => id !== booth.id));
  });

  sessionBegan.on(() => library.restore());
  sessionEnded.on(() => {
    useStripStore.setState({ unfinished: [] });
    library.reset();
  });
  void keyValue.read(ARCHIVE_VIEW_KEY, ArchiveView).then((archiveView) => {
    if (archiveView) useStripStore.setState({ archiveView });
  });
}
