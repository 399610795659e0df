import { SEAT_COUNT, type LobbyBooth } from "@booth/protocol";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { View } from "react-native";
import AppText from "../AppText";
import Card from "../Card";
import IconButton from "../IconButton";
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
  onMore: () => void;
}

export default function LobbyCard({
  booth: { host, seatsFilled, createdAt },
  now,
  isMine,
  busy,
  onPress,
  onMore,
}: LobbyCardProps) {
  const note = isMine ? "You're seated here" : ageOf(createdAt, now);
  const seats = `${seatsFilled}/${SEAT_COUNT}`;
  return (
    <Card padded={false} className="flex-row items-center">
      <Touchable
        accessibilityHint="Takes a seat in this booth"
        aria-busy={busy}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 rounded-card py-4 pl-4"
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
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-sheet bg-fill px-2.5">
          {busy ? <Spinner /> : <SeatDots filled={seatsFilled} />}
          <AppText variant="small" weight="semibold" tone="inkSoft">
            {seats}
          </AppText>
        </View>
      </Touchable>
      <View className="min-w-4">
        {!isMine && (
          <IconButton
            icon="ellipsis-vertical"
            label="Report or block the host"
            tone="muted"
            onPress={onMore}
          />
        )}
      </View>
    </Card>
  );
}
