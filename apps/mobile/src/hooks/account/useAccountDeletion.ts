import { deleteAccount } from "../../stores/sessionEndings";
import { useTask } from "../useTask";

export const useAccountDeletion = () => useTask(deleteAccount);
