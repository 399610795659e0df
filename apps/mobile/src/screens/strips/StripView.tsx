import {
  SEAT_COUNT,
  type ExportFormat,
  type Person,
  type Strip,
} from "@booth/protocol";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import OfflineBanner from "../../components/OfflineBanner";
import OutOfDateBanner from "../../components/OutOfDateBanner";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import MemberRow from "../../components/Strip/MemberRow";
import { openingFormat } from "../../components/Strip/openingFormat";
import StripStage from "../../components/Strip/StripStage";
import VisibilityToggle from "../../components/Strip/VisibilityToggle";
import { useOnline } from "../../hooks/useOnline";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { useServerTime } from "../../hooks/booth/useServerTime";
import { useIsLocalHttps } from "../../hooks/account/useSite";
import { useSession } from "../../hooks/account/useSession";
import {
  useStripVisibility,
  useStripVoices,
} from "../../hooks/strips/useStrip";
import { shootDay } from "../../utils/words/shootDay";
import { flawsOf } from "../../utils/words/stripWords";
import {
  KEPT_OFF_WORDS,
  visibilityWordsOf,
} from "../../utils/words/visibilityWords";
import KeepRollsNotice from "../KeepRollsNotice";
import AnotherStrip from "../party/AnotherStrip";
import ExportButtons from "./ExportButtons";
import PersonSheet from "./PersonSheet";
import StripMenu from "./StripMenu";

/** For this long after a strip is made, its four are likely to be around still. */
const FRESH_MS = 30 * 60_000;
/** What shares the first screenful with the picture: the header, footer and formats, a row, a banner. */
const HEIGHTS = {
  bars: 214,
  row: 60,
  nextRowsTop: 36,
  banner: 84,
  partySeats: 48,
};
const MIN_STAGE_HEIGHT = 200;
const SAVE_NOW =
  "Save it now. You can't come back for it once you leave this Wi-Fi.";

interface StripViewProps {
  strip: Strip;
  /** Why it could not be refreshed. */
  error: unknown;
  onRetry: () => void;
  onBack: () => void;
}

export default function StripView({
  strip,
  error,
  onRetry,
  onBack,
}: StripViewProps) {
  const [format, setFormat] = useState<ExportFormat>(openingFormat(strip));
  const [panel, setPanel] = useState<"menu" | Person | null>(null);
  const closePanel = () => setPanel(null);
  const online = useOnline();
  const visibility = useStripVisibility(strip);
  const voices = useStripVoices(strip);
  const { takeSeat, busy } = useSeatTaking();

  const myId = useSession().account?.id;
  const people = strip.members.flatMap(({ person }) => person ?? []);
  const isMember = people.some(({ id }) => id === myId);
  const isFresh = useServerTime(60_000) - strip.archivedAt < FRESH_MS;
  const offersAgain = isMember && isFresh && people.length === SEAT_COUNT;
  const day = shootDay(strip.shotOn);
  const flaws = isMember ? flawsOf(strip) : [];
  const mustSave = useIsLocalHttps() && isMember;
  const warnings = mustSave ? [SAVE_NOW, ...flaws] : flaws;
  const party = isMember ? strip.party : null;
  // Besides its members, only its organiser can open a party's strip.
  const myPartyId = isMember ? undefined : strip.party?.id;

  const { top, bottom } = useSafeAreaInsets();
  const banners = warnings.length + Number(!online || Boolean(error));
  // A row is always cut off by the footer, so that the page is seen to scroll.
  const taken =
    top +
    bottom +
    HEIGHTS.bars +
    HEIGHTS.row +
    (offersAgain ? HEIGHTS.nextRowsTop : 0) +
    banners * HEIGHTS.banner +
    (party ? HEIGHTS.partySeats : 0);
  const stageHeight = Math.max(
    MIN_STAGE_HEIGHT,
    useWindowDimensions().height - taken,
  );

  return (
    <Screen
      header={
        <PushedHeader
          title={strip.title || day}
          subtitle={
            strip.title ? (
              <AppText variant="caption" tone="muted" center>
                {day}
              </AppText>
            ) : null
          }
          onBack={onBack}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setPanel("menu")}
            />
          }
        />
      }
      footer={<ExportButtons key={format} strip={strip} format={format} />}
    >
      {!online && <OfflineBanner />}
      {online && Boolean(error) && (
        <OutOfDateBanner what="strip" error={error} onRetry={onRetry} />
      )}
      {warnings.map((message) => (
        <Banner key={message} message={message} />
      ))}
      <View className={banners > 0 ? "" : "-mt-4"}>
        <StripStage
          strip={strip}
          format={format}
          height={stageHeight}
          onChooseFormat={setFormat}
        />
      </View>
      {party && party.keptOff !== "deleted" && (
        <AnotherStrip partyId={party.id} />
      )}
      {offersAgain && (
        <Button
          label="Same four again"
          icon="repeat"
          variant="dark"
          busy={busy}
          disabled={!online}
          onPress={() => void takeSeat({ type: "again", stripId: strip.id })}
        />
      )}
      {/* An account would be out of reach from home too. */}
      {!mustSave && <KeepRollsNotice />}
      {party?.keptOff && (
        <Banner tone="info" message={KEPT_OFF_WORDS[party.keptOff]} />
      )}
      {isMember && !party?.keptOff && (
        <VisibilityToggle
          words={visibilityWordsOf(strip)}
          visibility={visibility.value}
          pending={visibility.isPending}
          onChoose={visibility.choose}
          disabled={!online}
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

      {panel === "menu" && (
        <StripMenu
          strip={strip}
          isMember={isMember}
          myPartyId={myPartyId}
          onRemoved={onBack}
          onClose={closePanel}
        />
      )}
      {panel !== null && typeof panel === "object" && (
        // A blocked person's strips are hidden, unless I am in them.
        <PersonSheet
          person={panel}
          myPartyId={myPartyId}
          onBlocked={isMember ? undefined : onBack}
          onClose={closePanel}
        />
      )}
    </Screen>
  );
}
