import type { Booth, Seat } from "@booth/protocol";
import { View } from "react-native";
import type { IconName } from "../../../components/Icon";
import CellTag from "../../../components/Shoot/CellTag";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import { useOnline } from "../../../hooks/useOnline";
import { markedRoundOf, secondsUntilFreed } from "../../../utils/shootSeats";
import {
  SEAT_STATES,
  seatStateOf,
  type SeatState,
} from "../../../utils/words/shootWords";
import type { CellParts } from "./cellParts";

/** A state without an icon is the usual one, and needs no mark. */
const ICONS: Partial<Record<SeatState, IconName>> = {
  arriving: "ellipsis-horizontal",
  away: "moon",
  other_app: "moon",
  other_screen: "moon",
  recording: "mic",
  holding: "pause",
  sitting_out: "cafe",
  unready: "ellipsis-horizontal",
  uploading: "arrow-up",
  locked: "lock-closed",
};
const IN_WORDS: SeatState[] = [
  "away",
  "other_app",
  "other_screen",
  "sitting_out",
];

function AwayTag({ booth, seat }: { booth: Booth; seat: Seat }) {
  const seconds = secondsUntilFreed(booth, seat, useServerTime(1000));
  return <CellTag icon="moon" text={`Away, ${seconds} s`} />;
}

/** What a cell's person is doing, where that is news, and all about the cell for a screen reader. */
export default function SeatTags(parts: CellParts) {
  const { room, seat } = parts;
  const { booth } = room;
  const name = seat.person.displayName;
  const isMine = seat.index === room.mySeat.index;
  const isHost = seat.person.id === booth.hostId;
  const round = markedRoundOf(parts, seat);
  const isWaiting = booth.state === "waiting";
  const state = seatStateOf(booth, seat);
  // Offline, what is known of the seats is stale.
  const icon = useOnline() ? ICONS[state] : undefined;
  const hasNews = icon && !isMine && IN_WORDS.includes(state);
  const summary = [
    name,
    isMine && "you",
    isHost && "host",
    SEAT_STATES[state].toLowerCase(),
    round && `chose round ${round}`,
  ];

  function news() {
    if (!hasNews) return <View />;
    if (state === "away" && !isWaiting)
      return <AwayTag booth={booth} seat={seat} />;
    return <CellTag icon={icon} text={SEAT_STATES[state]} />;
  }

  return (
    <View
      className="absolute inset-0 justify-between p-1.5"
      style={{ pointerEvents: "none" }}
    >
      {news()}
      <View
        accessible
        role="group"
        aria-label={`Seat ${seat.index + 1}: ${summary.filter(Boolean).join(", ")}`}
        className="min-h-5 flex-row justify-end gap-1"
      >
        {icon && !hasNews && <CellTag icon={icon} />}
      </View>
    </View>
  );
}
