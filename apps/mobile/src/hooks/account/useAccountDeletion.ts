import { client } from "../../services/appClient";
import { endSession } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

export function useAccountDeletion() {
  return useTask(async () => {
    const { token } = client.credentials;
    // The server ends the session before it answers, which the socket would take for an expiry.
    client.realtime.disconnect();
    await client.accounts.deleteAccount().catch((error: unknown) => {
      if (client.credentials.token) client.realtime.connect();
      throw error;
    });
    if (token === client.credentials.token) {
      await endSession({ hasExpired: false });
    }
    showSuccess("Your account has been deleted.");
  });
}
