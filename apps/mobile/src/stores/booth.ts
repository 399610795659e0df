import type { Ending, Offer } from "@booth/protocol";
import { create } from "zustand";
import type {
  BoothRoom,
  Destination,
  SeatChoice,
  SeatRequest,
} from "../types/booth";

interface BoothStore {
  room: BoothRoom | null;
  /** The server has said whether I have a seat. */
  isKnown: boolean;
  offer: Offer | null;
  /** A request that waits for me to choose between my seat and the new one. */
  conflict: {
    request: SeatRequest;
    choose: (choice: SeatChoice) => void;
  } | null;
  /** Kept until the navigator has gone there. */
  destination: Destination | null;
}

export const useBoothStore = create<BoothStore>(() => ({
  room: null,
  isKnown: false,
  offer: null,
  conflict: null,
  destination: null,
}));

export function openRoom(): void {
  useBoothStore.setState({ destination: { to: "room" } });
}

/** A new seat, a countdown and Strip Lab each call me to the room, wherever I am in the app. */
export function showRoom(room: BoothRoom | null): void {
  const before = useBoothStore.getState().room?.booth;
  useBoothStore.setState({ room });
  if (!room) return;
  const { id, state, round } = room.booth;
  const hasMovedOn = state !== before?.state || round !== before.round;
  if (id !== before?.id || (hasMovedOn && state !== "waiting")) openRoom();
}

export function leaveRoom({ boothId, reason }: Ending): void {
  useBoothStore.setState({
    destination:
      reason === "archived"
        ? { to: "strip", stripId: boothId }
        : { to: "outside" },
  });
}

export function askAboutConflict(request: SeatRequest): Promise<SeatChoice> {
  useBoothStore.getState().conflict?.choose("cancel");
  return new Promise((resolve) => {
    const choose = (choice: SeatChoice) => {
      useBoothStore.setState({ conflict: null });
      resolve(choice);
    };
    useBoothStore.setState({ conflict: { request, choose } });
  });
}
