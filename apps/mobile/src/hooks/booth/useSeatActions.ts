import type { Person } from "@booth/protocol";
import { client } from "../../services/appClient";
import { noteRemoval } from "../../stores/booth";
import { useTask } from "../useTask";

const { booths } = client;

export const useSeatActions = () => ({
  leaving: useTask(() => booths.leave()),
  adding: useTask(() => booths.addPracticeGuests()),
  freeing: useTask((userId: string) => booths.freeSeat(userId)),
  removal: useTask(async ({ id, isPractice }: Person) => {
    await booths.removeGuest(id);
    if (!isPractice) noteRemoval();
  }),
});
