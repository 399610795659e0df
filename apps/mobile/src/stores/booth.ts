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

export function goTo(destination: Destination): void {
  useBoothStore.setState({ destination });
}

/** A new seat, a countdown and Strip Lab each call me to the room, wherever I am in the app. */
export function showRoom(room: BoothRoom | null): void {
  const { room: shown, offer } = useBoothStore.getState();
  const before = shown?.booth;
  useBoothStore.setState({ room });
  if (!room) return;
  const { id, state, round } = room.booth;
  const hasMovedOn = state !== before?.state || round !== before.round;
  if (id !== before?.id || (hasMovedOn && state !== "waiting")) {
    goTo({ to: "room" });
  }
  if (offer?.boothId === id) useBoothStore.setState({ offer: null });
}

export function leaveRoom({ boothId: stripId, reason }: Ending): void {
  goTo(reason === "archived" ? { to: "strip", stripId } : { to: "outside" });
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

export function resetBooth(): void {
  useBoothStore.getState().conflict?.choose("cancel");
  useBoothStore.setState(useBoothStore.getInitialState());
}
