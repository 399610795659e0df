import type { Booth, Seat } from "@booth/protocol";
import { View } from "react-native";
import { secondsUntilFreed } from "../../utils/shootSeats";
import { seatStateOf } from "../../utils/words/shootWords";
import AppText from "../AppText";
import Icon from "../Icon";
import Portrait from "../Portrait";

const LOOKS = {
  Away: { icon: "cloud-offline", disc: "bg-warning" },
  Locked: { icon: "lock-closed", disc: "bg-success" },
  Ready: { icon: "checkmark", disc: "bg-success" },
  "Not ready": { icon: "ellipsis-horizontal", disc: "bg-hint" },
  Posing: { icon: "camera", disc: "bg-accent" },
  Uploading: { icon: "arrow-up", disc: "bg-info" },
  Reviewing: { icon: "eye", disc: "bg-hint" },
} as const;

interface SeatStatesProps {
  booth: Booth;
  mySeat: Seat;
  now: number;
}

/** The four people, and how far each has come. */
export default function SeatStates({ booth, mySeat, now }: SeatStatesProps) {
  return (
    <View role="list" aria-label="Seats" className="flex-row px-2">
      {booth.seats.map((seat) => {
        const state = seatStateOf(booth, seat);
        const { icon, disc } = LOOKS[state];
        const name =
          seat.index === mySeat.index ? "You" : seat.person.displayName;
        return (
          <View
            key={seat.index}
            accessible
            role="listitem"
            className="flex-1 items-center px-1"
          >
            <View className="mb-1">
              <Portrait person={seat.person} size={36} />
              <View
                className={`absolute -bottom-1 -right-2 size-5 items-center justify-center rounded-full border-2 border-black ${disc}`}
              >
                <Icon name={icon} size={10} tone="white" />
              </View>
            </View>
            <AppText
              variant="caption"
              weight="semibold"
              tone="white"
              numberOfLines={1}
            >
              {name}
            </AppText>
            <AppText variant="caption" tone="fieldLine" numberOfLines={1}>
              {state === "Away"
                ? `Away, ${secondsUntilFreed(booth, seat, now)} s`
                : state}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
