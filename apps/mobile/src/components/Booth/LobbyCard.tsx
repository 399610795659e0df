import { SEAT_COUNT, type LobbyBooth } from "@booth/protocol";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { View } from "react-native";
import AppText from "../AppText";
import Portrait from "../Portrait";
import Spinner from "../Spinner";
import Touchable from "../Touchable";
import SeatDots from "./SeatDots";

const MINUTE_MS = 60_000;

const ageOf = (createdAt: number, now: number) =>
  now - createdAt < MINUTE_MS
    ? "Just opened"
    : `${formatDistanceStrict(createdAt, now, { roundingMethod: "floor" })} ago`;

interface LobbyCardProps {
  booth: LobbyBooth;
  /** On the server's clock. */
  now: number;
  isMine: boolean;
  busy: boolean;
  onPress: () => void;
}

export default function LobbyCard({
  booth: { host, seatsFilled, createdAt },
  now,
  isMine,
  busy,
  onPress,
}: LobbyCardProps) {
  const note = isMine ? "You're seated here" : ageOf(createdAt, now);
  const seats = `${seatsFilled}/${SEAT_COUNT}`;
  return (
    <Touchable
      accessibilityHint="Takes a seat in this booth"
      aria-busy={busy}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4 shadow-card"
    >
      <Portrait person={host} size={48} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={1}>
          {host.displayName}
        </AppText>
        <AppText variant="small" tone={isMine ? "accent" : "muted"}>
          {note}
        </AppText>
      </View>
      <View className="min-h-9 flex-row items-center gap-2 rounded-sheet bg-fill px-3">
        {busy ? <Spinner /> : <SeatDots filled={seatsFilled} />}
        <AppText variant="small" weight="semibold" tone="inkSoft">
          {seats}
        </AppText>
      </View>
    </Touchable>
  );
}
