import type { Report } from "@booth/protocol";
import { client } from "../../services/appClient";
import { useTask } from "../useTask";

export const useReporting = () =>
  useTask((report: Report) => client.safety.report(report));

export const useCutRemoval = () =>
  useTask((stripId: string) => client.strips.removeCut(stripId));
