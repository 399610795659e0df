import {
  SEAT_COUNT,
  type Person,
  type Strip,
  type StripFormat,
} from "@booth/protocol";
import { useState } from "react";
import Button from "../../components/Button";
import Card from "../../components/Card";
import MenuList from "../../components/MenuList";
import OfflineBanner from "../../components/OfflineBanner";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import MemberRow from "../../components/Strip/MemberRow";
import StripStage from "../../components/Strip/StripStage";
import VisibilityChoice from "../../components/Strip/VisibilityChoice";
import { useOnline } from "../../hooks/useOnline";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { useServerTime } from "../../hooks/booth/useServerTime";
import { useSession } from "../../hooks/account/useSession";
import { useStripVisibility } from "../../hooks/strips/useStrip";
import { useVoicePlayer } from "../../hooks/strips/useVoicePlayer";
import { shootDay } from "../../utils/words/shootDay";
import KeepRollsNotice from "../KeepRollsNotice";
import ExportButtons from "./ExportButtons";
import PersonSheet from "./PersonSheet";
import RemoveCutDialog from "./RemoveCutDialog";
import ReportSheet from "./ReportSheet";

/** For this long after a strip is made, its four are likely to be around still. */
const FRESH_MS = 30 * 60_000;

interface StripViewProps {
  strip: Strip;
  onBack: () => void;
}

export default function StripView({ strip, onBack }: StripViewProps) {
  const [format, setFormat] = useState<StripFormat>("print");
  const [panel, setPanel] = useState<"report" | "remove" | Person | null>(null);
  const closePanel = () => setPanel(null);
  const online = useOnline();
  const visibility = useStripVisibility(strip);
  const voices = useVoicePlayer();
  const { takeSeat, busy } = useSeatTaking();

  const myId = useSession().account?.id;
  const people = strip.members.flatMap(({ person }) => person ?? []);
  const isMember = people.some(({ id }) => id === myId);
  const isFresh = useServerTime(60_000) - strip.archivedAt < FRESH_MS;

  return (
    <Screen
      header={<PushedHeader title={shootDay(strip.shotOn)} onBack={onBack} />}
      footer={<ExportButtons strip={strip} format={format} />}
    >
      {!online && <OfflineBanner />}
      <KeepRollsNotice />
      <StripStage strip={strip} format={format} onChooseFormat={setFormat} />
      {isMember && isFresh && people.length === SEAT_COUNT && (
        <Button
          label="Same four again"
          icon="repeat"
          variant="dark"
          busy={busy}
          disabled={!online}
          onPress={() => void takeSeat({ type: "again", stripId: strip.id })}
        />
      )}
      <Card padded={false} className="py-2">
        {strip.members.map((member) => (
          <MemberRow
            key={member.seatIndex}
            member={member}
            isMe={member.person?.id === myId}
            playing={voices.playing}
            onToggleVoice={voices.toggle}
            onMore={setPanel}
          />
        ))}
      </Card>
      {isMember && (
        <VisibilityChoice
          visibility={visibility.value}
          pending={visibility.isPending}
          onChoose={visibility.choose}
          disabled={!online}
        />
      )}
      <MenuList
        items={[
          {
            icon: "flag-outline",
            label: "Report this strip",
            onPress: () => setPanel("report"),
          },
          ...(isMember
            ? [
                {
                  icon: "trash-outline",
                  label: "Remove my cut",
                  danger: true,
                  onPress: () => setPanel("remove"),
                } as const,
              ]
            : []),
        ]}
      />

      {panel === "report" && (
        <ReportSheet
          title="Report this strip"
          subject={{ kind: "strip", id: strip.id }}
          onClose={closePanel}
        />
      )}
      {panel === "remove" && (
        <RemoveCutDialog
          stripId={strip.id}
          onRemoved={onBack}
          onClose={closePanel}
        />
      )}
      {panel !== null && typeof panel === "object" && (
        // A blocked person's strips are hidden, unless I am in them.
        <PersonSheet
          person={panel}
          onBlocked={isMember ? undefined : onBack}
          onClose={closePanel}
        />
      )}
    </Screen>
  );
}
