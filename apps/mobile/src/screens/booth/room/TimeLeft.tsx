import { WAITING_LIMIT_MS } from "@booth/protocol";
import { View } from "react-native";
import Announcement from "../../../components/Announcement";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { useServerTime } from "../../../hooks/booth/useServerTime";

const SOON_MINUTES = 5;

/** Until the waiting booth closes by itself. */
export default function TimeLeft({ closesAt }: { closesAt: number }) {
  const now = useServerTime(1000);
  const ms = Math.min(Math.max(closesAt - now, 0), WAITING_LIMIT_MS);
  const minutes = Math.floor(ms / 60_000);
  const seconds = String(Math.floor(ms / 1000) % 60).padStart(2, "0");
  const isSoon = minutes < SOON_MINUTES;
  const tone = isSoon ? "warning" : "muted";
  return (
    <View>
      <View role="timer" className="flex-row items-center gap-0.5">
        <Icon
          name={isSoon ? "warning-outline" : "time-outline"}
          size={12}
          tone={tone}
        />
        <AppText
          variant="caption"
          tone={tone}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {`${minutes}:${seconds} left`}
        </AppText>
      </View>
      <Announcement
        text={
          isSoon ? `The booth closes in under ${SOON_MINUTES} minutes.` : ""
        }
      />
    </View>
  );
}
