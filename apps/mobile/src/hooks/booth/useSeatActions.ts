import type { Person } from "@booth/protocol";
import { client } from "../../services/appClient";
import { noteRemoval } from "../../stores/booth";
import { useTask } from "../useTask";

export const useLeaving = () => useTask(() => client.booths.leave());

export const useGuestRemoval = () =>
  useTask(async ({ id, isPractice }: Person) => {
    await client.booths.removeGuest(id);
    // No event tells of a guest who had left a moment before.
    if (!isPractice) noteRemoval();
  });

export const usePracticeGuests = () =>
  useTask(() => client.booths.addPracticeGuests());

export const useSeatFreeing = () =>
  useTask((userId: string) => client.booths.freeSeat(userId));
