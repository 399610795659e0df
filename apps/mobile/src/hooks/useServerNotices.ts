import { useEffect, useState, useSyncExternalStore } from "react";
import { client } from "../services/appClient";
import { reloadApp } from "../services/device/system/runtime";

const { answers } = client;
const subscribe = (listener: () => void) => answers.overdueChanged.on(listener);

/** What the server's answers, or the lack of one, mean for whatever screen is open. */
export function useServerNotices() {
  const [isOutdated, setIsOutdated] = useState(false);
  useEffect(() => answers.outdated.on(() => setIsOutdated(true)), []);
  return {
    isOverdue: useSyncExternalStore(subscribe, () => answers.isOverdue),
    isOutdated,
    dismissOutdated: () => setIsOutdated(false),
    reloadApp,
  };
}
