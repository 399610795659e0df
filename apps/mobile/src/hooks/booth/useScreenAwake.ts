import { useEffect } from "react";
import { keepScreenAwake } from "../../services/device/system/screenAwake";

export function useScreenAwake(isWanted: boolean): void {
  useEffect(() => (isWanted ? keepScreenAwake() : undefined), [isWanted]);
}
