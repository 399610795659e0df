import { client } from "../services/appClient";
import { useSignal } from "./useSignal";

const { connectivity } = client;

export function useOnline(): boolean {
  return useSignal(connectivity.changed, () => connectivity.isOnline);
}
