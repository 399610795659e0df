import { client } from "../../services/appClient";
import { signOut } from "../../stores/session";
import { useTask } from "../useTask";

/** Gives up my seat first, so that nobody waits for me. */
export const useSignOut = () =>
  useTask(async () => {
    const { tracker, connectivity, booths } = client;
    if (tracker.booth && connectivity.isOnline) await booths.leave();
    await signOut();
  });
