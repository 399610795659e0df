import { isOnline, useNetworkStore } from "../stores/network";

/** Whether the server can be reached, as far as the app knows. */
export function useOnline(): boolean {
  return useNetworkStore(isOnline);
}
