import { useEffect } from "react";
import { keepScreenAwake } from "../services/device/screenAwake";

export function useScreenAwake(isWanted: boolean): void {
  useEffect(() => (isWanted ? keepScreenAwake() : undefined), [isWanted]);
}
