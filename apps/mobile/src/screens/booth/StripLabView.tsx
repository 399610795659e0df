import { useState } from "react";
import Banner from "../../components/Banner";
import IconButton from "../../components/IconButton";
import MenuList from "../../components/MenuList";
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
import {
  KEPT_OFF_WORDS,
  visibilityWordsOf,
} from "../../utils/words/visibilityWords";
import RemoveCutDialog from "../strips/RemoveCutDialog";
import LeaveBoothDialog from "./LeaveBoothDialog";
import ReconnectingBanner from "./ReconnectingBanner";
import StripLabFooter from "./StripLabFooter";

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
  const lab = useStripLab(booth);
  const { visibility, stickers } = lab;
  const ownedStickers = useOwnedAdditions("sticker");
  const online = useOnline();
  const [dialog, setDialog] = useState<"leave" | "remove" | null>(null);
  const closeDialog = () => setDialog(null);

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
                onPress={() => setDialog("leave")}
              />
            }
          />
        }
        footer={<StripLabFooter room={room} lab={lab} />}
      >
        <ReconnectingBanner />
        <StripPreviews content={{ ...booth, stickers: stickers.value }} />
        {booth.party?.isDeleted ? (
          <Banner tone="info" message={KEPT_OFF_WORDS.deleted} />
        ) : (
          <VisibilityChoice
            words={visibilityWordsOf(booth)}
            visibility={visibility.value}
            pending={visibility.isPending}
            onChoose={visibility.choose}
            disabled={!online}
          />
        )}
        {isHost && (
          <StickerPicker
            stickers={stickers.value}
            owned={ownedStickers}
            disabled={!online || lab.confirming.busy}
            onChange={stickers.choose}
            onShop={onShop}
          />
        )}
        <MenuList
          items={[
            {
              icon: "trash-outline",
              label: "Remove my cut",
              danger: true,
              onPress: () => setDialog("remove"),
            },
          ]}
        />
      </Screen>
      <LeaveBoothDialog
        room={room}
        visible={dialog === "leave"}
        onClose={closeDialog}
      />
      {dialog === "remove" && (
        <RemoveCutDialog
          stripId={booth.id}
          members={booth.seats}
          onRemoved={closeDialog}
          onClose={closeDialog}
        />
      )}
      {isHost && <StripRenderer content={booth} views={lab.views} />}
    </>
  );
}
