import { View } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import OnPaper from "../../components/Party/OnPaper";
import TableCard from "../../components/Party/TableCard";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { useIsLocalHttps } from "../../hooks/account/useSite";
import { useInviteSharing } from "../../hooks/booth/useInviteSharing";
import { useParty } from "../../hooks/party/useParty";
import { usePrinting } from "../../hooks/party/usePrinting";
import type { RootScreenProps } from "../../navigation/types";
import NoPartyView from "./NoPartyView";

export default function TableCardScreen({
  navigation,
  route,
}: RootScreenProps<"TableCard">) {
  const found = useParty(route.params.partyId);
  const { link } = useInviteSharing(found.party?.code ?? "");
  const isLocalHttps = useIsLocalHttps();
  const { view, run: print, busy } = usePrinting();
  const handleBack = () => navigation.goBack();
  if (!found.party) return <NoPartyView {...found} onBack={handleBack} />;

  const { title, code } = found.party;
  return (
    <Screen
      header={<PushedHeader title="Table card" onBack={handleBack} />}
      footer={
        code && (
          <Button
            label="Print"
            icon="print-outline"
            busy={busy}
            onPress={() => void print()}
          />
        )
      }
    >
      {code ? (
        <View ref={view} collapsable={false} className="items-center">
          <OnPaper>
            <TableCard
              title={title}
              code={code}
              link={link}
              isLocalHttps={isLocalHttps}
            />
          </OnPaper>
        </View>
      ) : (
        <EmptyState
          icon="print-outline"
          title="This party has ended"
          message="It has no code to print."
        />
      )}
    </Screen>
  );
}
