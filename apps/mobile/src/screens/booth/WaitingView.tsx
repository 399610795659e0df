import { SEAT_COUNT, type Person } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import Announcement from "../../components/Announcement";
import AppText from "../../components/AppText";
import InviteCard from "../../components/Booth/InviteCard";
import PlaceCard from "../../components/Booth/PlaceCard";
import SeatRow from "../../components/Booth/SeatRow";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Touchable from "../../components/Touchable";
import { useInviteSharing } from "../../hooks/booth/useInviteSharing";
import { useSeatNews } from "../../hooks/booth/useSeatNews";
import type { BoothRoom } from "../../types/booth";
import { leaveLabelOf, waitingStatusOf } from "../../utils/words/boothWords";
import PersonSheet from "../strips/PersonSheet";
import LeaveBoothDialog from "./LeaveBoothDialog";
import ReconnectingBanner from "./ReconnectingBanner";
import RemoveGuestDialog from "./RemoveGuestDialog";
import TimeLeft from "./TimeLeft";

const TITLES = { lobby: "Lobby booth", private: "Private booth" };

interface WaitingViewProps {
  room: BoothRoom;
  /** Goes to the tabs, and keeps the seat. */
  onBack: () => void;
}

export default function WaitingView({ room, onBack }: WaitingViewProps) {
  const { booth, mySeat } = room;
  const { link, shareInvite, copyCode } = useInviteSharing(booth.code);
  const news = useSeatNews(booth);
  const [isLeaving, setIsLeaving] = useState(false);
  const [guestToRemove, setGuestToRemove] = useState<Person | null>(null);
  const [personInQuestion, setPersonInQuestion] = useState<Person | null>(null);
  const missing = SEAT_COUNT - booth.seats.length;

  const leaveLabel = leaveLabelOf(room);
  const leaveButton = (
    <Touchable
      aria-label={leaveLabel}
      onPress={() => setIsLeaving(true)}
      className="min-h-touch justify-center pr-2"
    >
      <AppText variant="small" weight="semibold" tone="accent">
        {leaveLabel.replace(" booth", "")}
      </AppText>
    </Touchable>
  );

  return (
    // The camera's bar lies below, and keeps clear of the home bar.
    <Screen
      inTabs
      header={
        <>
          <PushedHeader
            title={TITLES[booth.kind]}
            onBack={onBack}
            action={leaveButton}
          />
          <ReconnectingBanner className="mx-4 mt-4" />
        </>
      }
    >
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" aria-level={2} variant="title">
            {waitingStatusOf(booth)}
          </AppText>
          {booth.closesAt !== null && <TimeLeft closesAt={booth.closesAt} />}
        </View>
        <AppText variant="small" tone="muted">
          {missing === 1
            ? "One more friend and the countdown starts."
            : `${missing} more friends and the countdown starts.`}
        </AppText>
        <Announcement text={news} />
      </View>
      <SeatRow
        room={room}
        onMore={setPersonInQuestion}
        onRemove={setGuestToRemove}
      />
      <InviteCard
        code={booth.code}
        link={link}
        onShare={() => void shareInvite()}
        onCopy={() => void copyCode()}
      />
      <PlaceCard frameStyleId={booth.frameStyleId} seatIndex={mySeat.index} />
      <LeaveBoothDialog
        room={room}
        visible={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
      <RemoveGuestDialog
        guest={guestToRemove}
        onClose={() => setGuestToRemove(null)}
      />
      {personInQuestion && (
        <PersonSheet
          person={personInQuestion}
          onClose={() => setPersonInQuestion(null)}
        />
      )}
    </Screen>
  );
}
