import type { Party } from "@booth/protocol";
import { format } from "date-fns/format";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import InviteCard from "../../components/Booth/InviteCard";
import LoopbackBanner from "../../components/Booth/LoopbackBanner";
import Button from "../../components/Button";
import { useInviteSharing } from "../../hooks/booth/useInviteSharing";
import ShowOnScreen from "./ShowOnScreen";

function Invite({ code }: { code: string }) {
  const { link, shareInvite, copyCode } = useInviteSharing(code);
  return (
    <>
      <InviteCard
        code={code}
        link={link}
        onShare={() => void shareInvite()}
        onCopy={() => void copyCode()}
      />
      <LoopbackBanner link={link} />
    </>
  );
}

interface PartyInvitePanelProps {
  party: Party;
  onTableCard: () => void;
}

/** Above the wall: the ways to get the party's code in front of its guests. */
export default function PartyInvitePanel({
  party,
  onTableCard,
}: PartyInvitePanelProps) {
  const { code, endsAt } = party;
  const lastDay = format(endsAt, "d MMMM");
  return (
    <View className="gap-3">
      {code ? (
        <Invite code={code} />
      ) : (
        <Banner
          tone="info"
          message={`This party ended on ${lastDay}. Its wall and its download stay until you delete it.`}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <ShowOnScreen party={party} />
        {code && (
          <Button
            label="Table card"
            icon="print-outline"
            variant="outline"
            className="grow"
            compact
            onPress={onTableCard}
          />
        )}
      </View>
      <View className="-mb-1 mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" aria-level={2} variant="section">
          Wall
        </AppText>
        {code && (
          <AppText
            variant="caption"
            tone="muted"
          >{`The party ends by itself on ${lastDay}`}</AppText>
        )}
      </View>
    </View>
  );
}
