import { client } from "../../services/appClient";
import { endingSession, endSession } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

export function useAccountDeletion() {
  return useTask(async () => {
    await endingSession(() => client.accounts.deleteAccount());
    await endSession({ hasExpired: false });
    showSuccess("Your account has been deleted.");
  });
}
