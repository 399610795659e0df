import { useSyncExternalStore } from "react";
import { client } from "../services/appClient";

const { connectivity } = client;
const subscribe = (listener: () => void) => connectivity.changed.on(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => connectivity.isOnline);
}
