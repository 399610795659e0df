import { useBoothStore } from "../../stores/booth";

export const usePartyQuestion = () =>
  useBoothStore((state) => state.partyQuestion);
