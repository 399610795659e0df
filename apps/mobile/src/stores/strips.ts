import { Strip, type Booth } from "@booth/protocol";
import { z } from "zod";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { StripLibrary } from "../services/strips/stripLibrary";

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
  void keyValue.write(ARCHIVE_VIEW_KEY, archiveView);
}

export async function restoreArchiveView(): Promise<void> {
  const archiveView = await keyValue.read(ARCHIVE_VIEW_KEY, ArchiveView);
  if (archiveView) useStripStore.setState({ archiveView });
}

export function finishRoll(boothId: string): void {
  void library.rolls.refresh();
  const { unfinished } = useStripStore.getState();
  setUnfinished(unfinished.filter(({ id }) => id !== boothId));
}
