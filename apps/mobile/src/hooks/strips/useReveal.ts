import { useEffect, useState } from "react";
import { useBoothStore } from "../../stores/booth";

/** True the first time that a strip is opened after its Confirm, until `end` is called. */
export function useReveal(stripId: string) {
  const [isOn, setOn] = useState(
    () => useBoothStore.getState().unrevealedId === stripId,
  );
  useEffect(() => {
    if (isOn) useBoothStore.setState({ unrevealedId: null });
  }, [isOn]);
  return { isOn, end: () => setOn(false) };
}
