import type { Person } from "@booth/protocol";
import { create } from "zustand";
import { client } from "../services/appClient";
import { noteRemoval } from "./booth";

interface BlockState {
  /** Those whom I have blocked. Null until the server has said. */
  people: Person[] | null;
  error: unknown;
}

export const useBlockStore = create<BlockState>(() => ({
  people: null,
  error: null,
}));

async function adopt(list: Promise<Person[]>): Promise<void> {
  useBlockStore.setState({ people: await list, error: null });
}

export function refreshBlocks(): Promise<void> {
  return adopt(client.safety.blocked()).catch((error: unknown) =>
    useBlockStore.setState({ error }),
  );
}

export async function setBlocked(
  personId: string,
  isBlocked: boolean,
): Promise<void> {
  const { safety, tracker } = client;
  const isSeated = tracker.booth?.seats.some(
    ({ person }) => person.id === personId,
  );
  await adopt(isBlocked ? safety.block(personId) : safety.unblock(personId));
  // A host's block removes the guest.
  if (isBlocked && isSeated) noteRemoval();
}
