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
  const { room: shown, offer, conflict } = useBoothStore.getState();
  useBoothStore.setState({ room });
  if (!room) return;
  const { id, state, round } = room.booth;
  if (offer?.boothId === id) useBoothStore.setState({ offer: null });

  const before = shown?.booth;
  const isCalled =
    id !== before?.id ||
    (state !== "waiting" && (state !== before.state || round !== before.round));
  if (!isCalled) return;
  // The question would lie over the countdown.
  conflict?.choose("cancel");
  goTo({ to: "room" });
}

export function leaveRoom({ boothId: stripId, reason }: Ending): void {
  goTo(reason === "archived" ? { to: "strip", stripId } : { to: "outside" });
  // With no seat left to choose, the request goes ahead.
  useBoothStore.getState().conflict?.choose("leave");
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
