import { Id, type Booth, type Ending, type Offer } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import type {
  BoothRoom,
  Destination,
  MemberForm,
  RoomNews,
  SeatChoice,
  SeatRequest,
} from "../types/booth";
import type { PartyChoice, PartyQuestion } from "../types/party";
import { tellNamesakesApart } from "../utils/namesakes";
import { newsAfter } from "../utils/roomNews";
import { errorsOutdated } from "../utils/toast";

/** Kept until I have dismissed its ending, so that the server can say again what that was. */
const LAST_BOOTH_KEY = `${PRIVATE}lastBoothId`;

interface BoothStore {
  room: BoothRoom | null;
  /** The server has said whether I have a seat. */
  isKnown: boolean;
  offer: Offer | null;
  /** Why I am no longer in my last booth, until I dismiss it or sit down again. */
  ending: Ending | null;
  news: RoomNews | null;
  memberForm: MemberForm | null;
  /** A request that waits for me to choose between my seat and the new one. */
  conflict: {
    request: SeatRequest;
    choose: (choice: SeatChoice) => void;
  } | null;
  partyQuestion: PartyQuestion | null;
  /** Kept until the navigator has gone there. */
  destination: Destination | null;
  /** The strip that my booth has just made, until its screen has opened. */
  unrevealedId: string | null;
}

export const useBoothStore = create<BoothStore>(() => ({
  room: null,
  isKnown: false,
  offer: null,
  ending: null,
  news: null,
  memberForm: null,
  conflict: null,
  partyQuestion: null,
  destination: null,
  unrevealedId: null,
}));

export function goTo(destination: Destination): void {
  useBoothStore.setState(({ isKnown }) => ({
    destination: { ...destination, isAtLaunch: !isKnown },
  }));
}

/** A new seat, a countdown and Strip Lab each call me to the room, wherever I am in the app. */
export function showRoom(booth: Booth | null): void {
  const { mySeat } = client.tracker;
  const { holdsCamera } = client.booths;
  const isHost = booth?.hostId === mySeat?.person.id;
  const room =
    booth && mySeat
      ? { booth: tellNamesakesApart(booth), mySeat, isHost, holdsCamera }
      : null;
  const { room: shown, news, offer } = useBoothStore.getState();
  const before = shown?.booth;
  useBoothStore.setState({ room, news: newsAfter(news, before, room?.booth) });
  if (!room) return;
  const { id, state, round } = room.booth;
  if (offer?.boothId === id) useBoothStore.setState({ offer: null });

  if (id !== before?.id) {
    useBoothStore.setState({ ending: null });
    void keyValue.write(LAST_BOOTH_KEY, id);
    // A move whose answer never came has worked after all.
    if (before) errorsOutdated.emit();
  }
  const isCalled =
    id !== before?.id ||
    (state !== "waiting" && (state !== before.state || round !== before.round));
  if (!isCalled) return;
  // A question would lie over the countdown.
  cancelQuestions();
  goTo({ to: "room" });
}

export function leaveRoom(ending: Ending): void {
  const { boothId: stripId, reason } = ending;
  // Leaving needs no words, and an archived strip speaks for itself.
  if (reason === "left" || reason === "archived") dismissEnding();
  else useBoothStore.setState({ ending });
  if (reason === "archived") useBoothStore.setState({ unrevealedId: stripId });
  goTo(reason === "archived" ? { to: "strip", stripId } : { to: "outside" });
  // With no seat left to choose, the request goes ahead.
  useBoothStore.getState().conflict?.choose("leave");
}

export function dismissEnding(): void {
  useBoothStore.setState({ ending: null });
  void keyValue.remove(LAST_BOOTH_KEY);
}

export function askAboutConflict(request: SeatRequest): Promise<SeatChoice> {
  cancelQuestions();
  return new Promise((resolve) => {
    const choose = (choice: SeatChoice) => {
      useBoothStore.setState({ conflict: null });
      resolve(choice);
    };
    useBoothStore.setState({ conflict: { request, choose } });
  });
}

export function askAboutParty(
  party: PartyQuestion["party"],
): Promise<PartyChoice | null> {
  cancelQuestions();
  return new Promise((resolve) => {
    const choose = (choice: PartyChoice | null) => {
      useBoothStore.setState({ partyQuestion: null });
      resolve(choice);
    };
    useBoothStore.setState({ partyQuestion: { party, choose } });
  });
}

function cancelQuestions(): void {
  const { conflict, partyQuestion } = useBoothStore.getState();
  conflict?.choose("cancel");
  partyQuestion?.choose(null);
}

/** With it, the server can say how a booth ended while the app was not running. */
export async function restoreLastBooth(): Promise<void> {
  const boothId = await keyValue.read(LAST_BOOTH_KEY, Id);
  if (!boothId) return;
  client.tracker.lastBoothId ??= boothId;
  // Storage is nearly always quicker than the socket. If it was not, this asks again.
  await client.booths.takeCamera();
}

export function resetBooth(): void {
  cancelQuestions();
  useBoothStore.setState(useBoothStore.getInitialState());
}
