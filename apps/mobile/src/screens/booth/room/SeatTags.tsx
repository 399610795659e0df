import type { Booth, Seat } from "@booth/protocol";
import { View } from "react-native";
import type { IconName } from "../../../components/Icon";
import CellTag from "../../../components/Shoot/CellTag";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import { useOnline } from "../../../hooks/useOnline";
import type { Stage } from "../../../types/shoot";
import { friendsSee } from "../../../utils/friendsSee";
import { secondsUntilFreed } from "../../../utils/shootSeats";
import {
  LIVE_LABELS,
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

/** From the 3 until the lock, the cover is a photograph. */
const UNLABELLED: Stage[] = ["counting", "taking", "review"];

function AwayTag({ booth, seat }: { booth: Booth; seat: Seat }) {
  const seconds = secondsUntilFreed(booth, seat, useServerTime(1000));
  return <CellTag icon="moon" text={`Away, ${seconds} s`} />;
}

/** Whose cell it is, what they are doing, and whether I am seen. */
export default function SeatTags({ room, shoot, seat }: CellParts) {
  const { booth } = room;
  const name = seat.person.displayName;
  const isMine = seat.index === room.mySeat.index;
  const isHost = seat.person.id === booth.hostId;
  const liveLabel = isMine && LIVE_LABELS[friendsSee(shoot)];
  const isWaiting = booth.state === "waiting";
  const state = seatStateOf(booth, seat);
  // Offline, what is known of the seats is stale.
  const icon = useOnline() ? ICONS[state] : undefined;
  const hasNews = icon && !isMine && IN_WORDS.includes(state);
  const hidesName = UNLABELLED.includes(shoot.stage) && !isWaiting;
  const summary = [
    name,
    isMine && "you",
    isHost && "host",
    SEAT_STATES[state].toLowerCase(),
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
        className="min-h-5 flex-row justify-between gap-1"
      >
        <View className="shrink">
          {liveLabel ? (
            <CellTag accent icon="radio" text={liveLabel} />
          ) : (
            !hidesName && <CellTag text={isMine ? "You" : name} />
          )}
        </View>
        {isWaiting && isHost && !isMine && !icon && <CellTag text="Host" />}
        {icon && !hasNews && <CellTag icon={icon} />}
      </View>
    </View>
  );
}
