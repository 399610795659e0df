import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { queries, queryClient } from "../../stores/cache";

export const useMyParties = () =>
  useQuery({ ...queries.parties(), enabled: useIsFocused() }, queryClient).data;
