import { WAITING_LIMIT_MS } from "@booth/protocol";
import { View } from "react-native";
import Announcement from "../../components/Announcement";
import Pill from "../../components/Pill";
import { useServerTime } from "../../hooks/booth/useServerTime";

const SOON_MINUTES = 5;

/** Until the waiting booth closes by itself. */
export default function TimeLeft({ closesAt }: { closesAt: number }) {
  const now = useServerTime(1000);
  const ms = Math.min(Math.max(closesAt - now, 0), WAITING_LIMIT_MS);
  const minutes = Math.floor(ms / 60_000);
  const seconds = String(Math.floor(ms / 1000) % 60).padStart(2, "0");
  const isSoon = minutes < SOON_MINUTES;
  return (
    <View>
      <View role="timer">
        <Pill
          icon="time-outline"
          tone={isSoon ? "warning" : "neutral"}
          label={`${minutes}:${seconds} left`}
          className="min-w-[100px] justify-center border border-line"
        />
      </View>
      <Announcement
        text={
          isSoon ? `The booth closes in under ${SOON_MINUTES} minutes.` : ""
        }
      />
    </View>
  );
}
