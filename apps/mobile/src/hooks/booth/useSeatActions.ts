import { client } from "../../services/appClient";
import { useTask } from "../useTask";

export const useLeaving = () => useTask(() => client.booths.leave());

export const useGuestRemoval = () =>
  useTask((userId: string) => client.booths.removeGuest(userId));

export const useSeatFreeing = () =>
  useTask((userId: string) => client.booths.freeSeat(userId));
