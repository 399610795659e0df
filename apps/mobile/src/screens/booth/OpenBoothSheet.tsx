import { DEFAULT_FRAME_ID, type BoothKind } from "@booth/protocol";
import { useEffect, useState } from "react";
import Banner from "../../components/Banner";
import FramePicker from "../../components/Booth/FramePicker";
import Button from "../../components/Button";
import ChoiceGroup from "../../components/ChoiceGroup";
import ChoiceRow from "../../components/ChoiceRow";
import OfflineBanner from "../../components/OfflineBanner";
import Sheet from "../../components/Sheet";
import { useOwnedAdditions } from "../../hooks/account/useEmulsion";
import { useAllowsLiveFrames } from "../../hooks/account/useSite";
import { useOnline } from "../../hooks/useOnline";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { wordsOf } from "../../utils/words/wordsOf";

interface OpenBoothSheetProps {
  onHostParty: () => void;
  onClose: () => void;
}

export default function OpenBoothSheet({
  onHostParty,
  onClose,
}: OpenBoothSheetProps) {
  // Strangers get a seat only where the host has asked for them.
  const [kind, setKind] = useState<BoothKind>("private");
  const [frameStyleId, setFrameStyleId] = useState<string>(DEFAULT_FRAME_ID);
  const [failure, setFailure] = useState<string | null>(null);
  const frames = useOwnedAdditions("frame");
  const allowsLiveFrames = useAllowsLiveFrames();
  const isOnline = useOnline();
  const { takeSeat, busy } = useSeatTaking((error) =>
    setFailure(wordsOf(error)),
  );

  // The seat can come after its request has failed for want of an answer.
  const boothId = useBoothRoom()?.booth.id;
  const [idAtFirst] = useState(boothId);
  useEffect(() => {
    if (boothId && boothId !== idAtFirst) onClose();
  }, [boothId, idAtFirst, onClose]);

  async function handleOpen() {
    setFailure(null);
    if (await takeSeat({ type: "open", kind, frameStyleId })) onClose();
  }

  return (
    <Sheet
      visible
      busy={busy}
      title="Open booth"
      onClose={onClose}
      footer={
        <>
          {isOnline ? (
            failure && <Banner tone="danger" message={failure} />
          ) : (
            <OfflineBanner />
          )}
          <Button
            label="Open"
            busy={busy}
            disabled={!isOnline}
            onPress={() => void handleOpen()}
          />
        </>
      }
    >
      <Button
        label="More than four? Make it a party"
        variant="quiet"
        compact
        className="-my-3"
        disabled={busy}
        onPress={onHostParty}
      />
      <ChoiceGroup label="Who can join" className="gap-2">
        <ChoiceRow
          label="Lobby"
          description="Anyone can take a seat."
          icon="globe-outline"
          selected={kind === "lobby"}
          onSelect={() => setKind("lobby")}
        />
        <ChoiceRow
          label="Private"
          description={
            allowsLiveFrames
              ? "Only friends with the code. You can see each other live."
              : "Only friends with the code."
          }
          icon="lock-closed-outline"
          selected={kind === "private"}
          onSelect={() => setKind("private")}
        />
      </ChoiceGroup>
      <FramePicker
        frames={frames}
        chosenId={frameStyleId}
        onChoose={setFrameStyleId}
      />
    </Sheet>
  );
}
