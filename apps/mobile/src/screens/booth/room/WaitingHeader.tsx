import { useState } from "react";
import { View } from "react-native";
import Announcement from "../../../components/Announcement";
import AppText from "../../../components/AppText";
import PushedHeader from "../../../components/PushedHeader";
import Touchable from "../../../components/Touchable";
import { useSeatNews } from "../../../hooks/booth/useSeatNews";
import type { BoothRoom } from "../../../types/booth";
import {
  closesBooth,
  leaveLabelOf,
  waitingStatusOf,
} from "../../../utils/words/boothWords";
import LeaveBoothDialog from "../LeaveBoothDialog";
import TimeLeft from "./TimeLeft";

const KINDS = { lobby: "Lobby booth", private: "Private booth" };

interface WaitingHeaderProps {
  room: BoothRoom;
  onBack: () => void;
}

export default function WaitingHeader({ room, onBack }: WaitingHeaderProps) {
  const { booth } = room;
  const [isLeaving, setIsLeaving] = useState(false);
  const news = useSeatNews(booth);
  return (
    <>
      <PushedHeader
        title={waitingStatusOf(booth)}
        onBack={onBack}
        subtitle={
          <View className="flex-row flex-wrap justify-center gap-x-2">
            <AppText variant="caption" tone="muted">
              {booth.party ? "Party booth" : KINDS[booth.kind]}
            </AppText>
            {booth.closesAt !== null && <TimeLeft closesAt={booth.closesAt} />}
          </View>
        }
        action={
          <Touchable
            aria-label={leaveLabelOf(room)}
            onPress={() => setIsLeaving(true)}
            className="min-h-touch justify-center pr-2"
          >
            <AppText variant="small" weight="semibold" tone="accent">
              {closesBooth(room) ? "Close" : "Leave"}
            </AppText>
          </Touchable>
        }
      />
      <Announcement text={news} />
      <LeaveBoothDialog
        room={room}
        visible={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
}
