import { useQuery } from "@tanstack/react-query";
import { client } from "../../services/appClient";
import { queries, queryClient } from "../../stores/cache";
import { useTask } from "../useTask";

export function useBlockedPeople() {
  const { data, error, refetch } = useQuery(
    { ...queries.blocks(), refetchOnMount: "always" },
    queryClient,
  );
  return { people: data ?? null, error, refresh: refetch };
}

export const useBlockedIds = (): string[] =>
  useQuery(queries.blocks(), queryClient).data?.map(({ id }) => id) ?? [];

async function setBlocked(personId: string, isBlocked: boolean): Promise<void> {
  const { safety } = client;
  const people = await (isBlocked
    ? safety.block(personId)
    : safety.unblock(personId));
  queryClient.setQueryData(queries.blocks().queryKey, people);
}

export const useBlocking = () => useTask(setBlocked);
