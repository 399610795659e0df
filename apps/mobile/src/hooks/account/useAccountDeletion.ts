import { client } from "../../services/appClient";
import { endingSession, endSession } from "../../stores/session";
import { showNotice, showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

export function useAccountDeletion() {
  return useTask(async () => {
    const { isComplete } = await endingSession(() =>
      client.accounts.deleteAccount(),
    );
    await endSession({ hasExpired: false });
    if (isComplete) showSuccess("Your account has been deleted.");
    else
      showNotice(
        "Your account is closed, but some of your cuts are still in their strips. The server keeps trying to remove them.",
      );
  });
}
