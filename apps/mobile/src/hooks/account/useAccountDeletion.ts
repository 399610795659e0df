import { client } from "../../services/appClient";
import { endSession } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

export function useAccountDeletion() {
  return useTask(async () => {
    const { token } = client.credentials;
    await client.accounts.deleteAccount();
    // The server ends the session first, so a long deletion may find it over, or another begun.
    if (token === client.credentials.token) await endSession();
    showSuccess("Your account has been deleted.");
  });
}
