import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import AppText from "../../components/AppText";
import SeatDots from "../../components/Booth/SeatDots";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { returnToRoom, useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { waitingStatusOf } from "../../utils/words/boothWords";

/** Above the tabs, the way back to the booth that I sit in. */
export default function MyBoothBar() {
  const booth = useBoothRoom()?.booth;
  const isInView = useIsFocused();
  if (!booth || !isInView) return null;
  const later = booth.state === "lab" ? "In Strip Lab" : "Shooting";
  const status = booth.state === "waiting" ? waitingStatusOf(booth) : later;
  return (
    <Touchable
      onPress={returnToRoom}
      className="min-h-14 flex-row items-center gap-3 rounded-t-photo bg-ink px-4 py-2"
    >
      <SeatDots filled={booth.seats.length} onDark />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="semibold" tone="white">
          Back to your booth
        </AppText>
        <AppText variant="small" tone="line">
          {status}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={20} tone="white" />
    </Touchable>
  );
}
