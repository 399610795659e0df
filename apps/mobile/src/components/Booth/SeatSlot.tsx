import type { Person, Seat } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import Portrait from "../Portrait";
import Touchable from "../Touchable";
import SitDown from "./SitDown";

/** A longer name is set smaller, and may take two lines. */
const SHORT_NAME = 8;

const PRESENCE = {
  here: { word: "Here", icon: "ellipse", size: 8, tone: "success" },
  away: { word: "Away", icon: "moon", size: 11, tone: "warning" },
} as const;

interface SeatSlotProps {
  index: number;
  seat: Seat | undefined;
  isHost: boolean;
  isMine: boolean;
  onMore: (person: Person) => void;
  onRemove?: (guest: Person) => void;
}

export default function SeatSlot({
  index,
  seat,
  isHost,
  isMine,
  onMore,
  onRemove,
}: SeatSlotProps) {
  const state = seat?.awaySince === null ? "here" : "away";
  const { word, icon, size, tone } = PRESENCE[state];
  const name = seat?.person.displayName ?? "Empty";
  const summary = seat
    ? [name, isMine && "you", isHost && "host", state]
    : ["empty"];

  return (
    <View role="listitem" className="flex-1">
      <View
        accessible
        role="group"
        aria-label={`Seat ${index + 1}: ${summary.filter(Boolean).join(", ")}`}
        className="grow items-center px-0.5"
      >
        <SitDown personId={seat?.person.id}>
          {seat ? (
            <View
              className={`rounded-full border-2 p-0.5 ${isMine ? "border-accentBright" : "border-transparent"} ${state === "away" ? "opacity-70" : "opacity-100"}`}
            >
              <Portrait person={seat.person} size={56} />
            </View>
          ) : (
            <View className="m-1 size-14 items-center justify-center rounded-full border-2 border-dashed border-fieldLine">
              <Icon name="person-outline" size={22} tone="fieldLine" />
            </View>
          )}
        </SitDown>
        <View className="-mt-3.5 min-h-5">
          {isHost && (
            <View className="rounded-full border-2 border-surface bg-accent px-1.5">
              <AppText variant="caption" weight="semibold" tone="white">
                Host
              </AppText>
            </View>
          )}
        </View>
        <AppText
          variant={name.length > SHORT_NAME ? "caption" : "small"}
          weight={seat ? "semibold" : "regular"}
          tone={seat ? "ink" : "muted"}
          numberOfLines={2}
          center
          className="grow self-stretch"
        >
          {name}
        </AppText>
        {seat && (
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={size} tone={tone} />
            <AppText variant="caption" tone={tone}>
              {isMine ? "You" : word}
            </AppText>
          </View>
        )}
      </View>
      {seat && !isMine && (
        <Touchable
          aria-label={`Report or block ${name}`}
          onPress={() => onMore(seat.person)}
          className="absolute inset-0 rounded-control active:bg-surface/50"
        />
      )}
      {seat && !isMine && onRemove && (
        <Touchable
          aria-label={`Remove ${name}`}
          onPress={() => onRemove(seat.person)}
          className="absolute -top-3 left-1/2 size-touch items-center justify-center"
        >
          <View className="size-6 items-center justify-center rounded-full border-2 border-surface bg-line">
            <Icon name="close" size={14} tone="inkSoft" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
