import { client } from "../../services/appClient";
import { noteRemoval } from "../../stores/booth";
import { useTask } from "../useTask";

export const useLeaving = () => useTask(() => client.booths.leave());

export const useGuestRemoval = () =>
  useTask(async (userId: string) => {
    await client.booths.removeGuest(userId);
    // No event tells of a guest who had left a moment before.
    noteRemoval();
  });

export const useSeatFreeing = () =>
  useTask((userId: string) => client.booths.freeSeat(userId));
