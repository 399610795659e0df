import { isRefusal } from "@booth/protocol";
import type { ComponentType } from "react";
import { create } from "zustand";
import { explainFailedImport } from "../services/device/system/lateCode";

const RETRY_MS = 2000;

/** A component whose code a browser fetches later. `load` tries again unless only a reload will help. */
export function lateComponent<Props>(
  fetchCode: () => Promise<{ default: ComponentType<Props> }>,
) {
  const useCode = create<{ Loaded?: ComponentType<Props>; error?: unknown }>(
    () => ({}),
  );
  async function load(): Promise<void> {
    try {
      const code = await fetchCode().catch(explainFailedImport);
      useCode.setState({ Loaded: code.default });
    } catch (error) {
      useCode.setState({ error });
      if (!isRefusal(error, "app_too_old"))
        setTimeout(() => void load(), RETRY_MS);
    }
  }
  return { useCode, load: () => void load() };
}
