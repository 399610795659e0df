import { isRefusal } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import StickerPicker from "../../components/Strip/StickerPicker";
import StripPreviews from "../../components/Strip/StripPreviews";
import StripRenderer from "../../components/Strip/StripRenderer";
import VisibilityChoice from "../../components/Strip/VisibilityChoice";
import { useOwnedAdditions } from "../../hooks/account/useEmulsion";
import { useOnline } from "../../hooks/useOnline";
import { useStripLab } from "../../hooks/strips/useStripLab";
import type { BoothRoom } from "../../types/booth";
import { leaveLabelOf } from "../../utils/words/boothWords";
import { wordsOf } from "../../utils/words/wordsOf";
import LeaveBoothDialog from "./LeaveBoothDialog";
import ReconnectingBanner from "./ReconnectingBanner";

interface StripLabViewProps {
  room: BoothRoom;
  onBack: () => void;
  onShop: () => void;
}

export default function StripLabView({
  room,
  onBack,
  onShop,
}: StripLabViewProps) {
  const { booth, isHost } = room;
  const { job, confirming, failure, choose, placeSticker } = useStripLab(booth);
  const ownedStickers = useOwnedAdditions("sticker");
  const online = useOnline();
  const [isLeaving, setLeaving] = useState(false);
  const isShown = booth.visibilityDraft === "shown";
  const host = booth.seats.find(({ person }) => person.id === booth.hostId);

  // On a small phone the choice can be scrolled out of view, so the footer repeats it.
  const outcome = isShown
    ? "It will be shown in the Archive."
    : "It will be kept private.";
  const footer = isHost ? (
    <>
      {failure !== null && (
        <Banner
          tone={isRefusal(failure, "choice_changed") ? "warning" : "danger"}
          message={wordsOf(failure)}
        />
      )}
      <AppText
        aria-live="polite"
        variant="small"
        tone="muted"
        center
        className="-my-1"
      >
        {outcome}
      </AppText>
      <Button
        label="Confirm"
        busy={confirming.busy}
        disabled={!online}
        onPress={() => void confirming.run()}
      />
    </>
  ) : (
    <View role="status" aria-live="polite">
      <AppText weight="semibold" center>
        Waiting for host
      </AppText>
      <AppText variant="small" tone="muted" center>
        {host?.person.displayName} confirms. {outcome}
      </AppText>
    </View>
  );

  return (
    <>
      <Screen
        header={
          <PushedHeader
            title="Strip Lab"
            onBack={onBack}
            action={
              <IconButton
                icon="exit-outline"
                label={leaveLabelOf(room)}
                onPress={() => setLeaving(true)}
              />
            }
          />
        }
        footer={footer}
      >
        <ReconnectingBanner />
        <StripPreviews content={booth} />
        <VisibilityChoice
          visibility={booth.visibilityDraft}
          onChoose={choose}
          disabled={!online}
        />
        {isHost && (
          <StickerPicker
            stickers={booth.stickers}
            owned={ownedStickers}
            disabled={!online || confirming.busy}
            onPlace={placeSticker}
            onShop={onShop}
          />
        )}
      </Screen>
      <LeaveBoothDialog
        room={room}
        visible={isLeaving}
        onClose={() => setLeaving(false)}
      />
      {job && <StripRenderer key={job.key} job={job} />}
    </>
  );
}
