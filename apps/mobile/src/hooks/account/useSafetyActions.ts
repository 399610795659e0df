import type { Report } from "@booth/protocol";
import { client } from "../../services/appClient";
import { useTask } from "../useTask";

export const useSafetyActions = () => ({
  reporting: useTask((report: Report) => client.safety.report(report)),
  removal: useTask((stripId: string) => client.strips.removeCut(stripId)),
});
