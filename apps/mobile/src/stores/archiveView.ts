import { z } from "zod";
import { create } from "zustand";
import { keyValue } from "../services/device/storage/keyValue";

const KEY = "archiveView";
const ArchiveView = z.enum(["grid", "list"]);
type ArchiveView = z.infer<typeof ArchiveView>;

export const useArchiveViewStore = create<{ view: ArchiveView }>(() => ({
  view: "grid",
}));

export function chooseArchiveView(view: ArchiveView): void {
  useArchiveViewStore.setState({ view });
  void keyValue.write(KEY, view);
}

export async function restoreArchiveView(): Promise<void> {
  const view = await keyValue.read(KEY, ArchiveView);
  if (view) useArchiveViewStore.setState({ view });
}
