import { client } from "../../services/appClient";
import { useTask } from "../useTask";

const { booths } = client;

export const useSeatActions = () => ({
  leaving: useTask(() => booths.leave()),
  adding: useTask(() => booths.addPracticeGuests()),
  freeing: useTask((userId: string) => booths.freeSeat(userId)),
  removal: useTask((userId: string) => booths.removeGuest(userId)),
});
