import { useEffect, useState } from "react";
import { client } from "../services/appClient";
import { codeIsGone } from "../services/device/system/lateCode";
import { reloadApp } from "../services/device/system/runtime";
import { useSignal } from "./useSignal";

const { answers } = client;

/** What the server's answers, or the lack of one, mean for whatever screen is open. */
export function useServerNotices() {
  const [isOutdated, setIsOutdated] = useState(false);
  useEffect(() => answers.outdated.on(() => setIsOutdated(true)), []);
  useEffect(() => codeIsGone.on(() => setIsOutdated(true)), []);
  return {
    isOverdue: useSignal(answers.overdueChanged, () => answers.isOverdue),
    isOutdated,
    dismissOutdated: () => setIsOutdated(false),
    reloadApp,
  };
}
