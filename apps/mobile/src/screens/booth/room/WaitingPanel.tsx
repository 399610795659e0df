import { SEAT_COUNT } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import InviteCard from "../../../components/Booth/InviteCard";
import LoopbackBanner from "../../../components/Booth/LoopbackBanner";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import PoseCard from "../../../components/Shoot/PoseCard";
import { POSES } from "../../../components/Shoot/poses";
import { useInviteSharing } from "../../../hooks/booth/useInviteSharing";
import { usePose } from "../../../hooks/shoot/usePose";
import { useOnline } from "../../../hooks/useOnline";
import type { BoothRoom } from "../../../types/booth";
import type { ShootParts } from "../../../types/shoot";
import PartySeating from "../../party/PartySeating";
import PoseSheet from "./PoseSheet";
import PracticeGuestsButton from "./PracticeGuestsButton";
import Reactions from "./Reactions";

function PoseRow({ booth, mySeat, isHost }: BoothRoom) {
  const { poseId, shuffle } = usePose(booth);
  const [isChoosing, setIsChoosing] = useState(false);
  const isOffline = !useOnline();
  const pose = poseId ? POSES[poseId] : undefined;
  if (!pose && !isHost) return null;
  return (
    <Card padded={false} className="flex-row flex-wrap items-center gap-2 p-3">
      <PoseCard pose={pose ?? POSES.heart} side={56} />
      <View className="min-w-20 flex-1 pl-1" aria-live="polite">
        <AppText weight="semibold">{pose?.name ?? "Pick a pose"}</AppText>
        <AppText variant="caption" tone="muted">
          {pose?.parts[mySeat.index]?.hint ?? "Each of you gets a part."}
        </AppText>
      </View>
      {isHost && (
        <>
          <IconButton
            icon="grid-outline"
            label="Pose cards"
            variant="fill"
            disabled={isOffline}
            onPress={() => setIsChoosing(true)}
          />
          <IconButton
            icon="shuffle"
            label="Shuffle pose"
            variant="fill"
            disabled={isOffline}
            onPress={shuffle}
          />
        </>
      )}
      {isChoosing && (
        <PoseSheet booth={booth} onClose={() => setIsChoosing(false)} />
      )}
    </Card>
  );
}

/** What lies under the cover while the booth waits. */
export default function WaitingPanel({ room }: ShootParts) {
  const { booth, isHost } = room;
  const { link, shareInvite, copyCode } = useInviteSharing(booth.code);
  // A party fills such a booth, so its own code matters less.
  const isDealt = booth.party?.isDealt;
  const missing = SEAT_COUNT - booth.seats.length;
  return (
    <View className="gap-2 pt-2">
      {isDealt && <PartySeating {...room} />}
      <InviteCard
        code={booth.code}
        link={link}
        isCompact={!isHost}
        onShare={() => void shareInvite()}
        onCopy={() => void copyCode()}
      />
      {!isDealt && <PartySeating {...room} />}
      {booth.seats.length > 1 && <Reactions />}
      <PracticeGuestsButton {...room} />
      {isHost && <LoopbackBanner link={link} />}
      <PoseRow {...room} />
      <AppText variant="small" tone="muted" center>
        {missing === 1
          ? "One more friend and the countdown starts."
          : `${missing} more friends and the countdown starts.`}
      </AppText>
    </View>
  );
}
