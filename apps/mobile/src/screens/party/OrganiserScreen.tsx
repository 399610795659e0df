import type { Party } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import OfflineBanner from "../../components/OfflineBanner";
import PagedList from "../../components/PagedList";
import WallCard from "../../components/Party/WallCard";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { useParty } from "../../hooks/party/useParty";
import { usePartyActions } from "../../hooks/party/usePartyActions";
import { usePartyWall } from "../../hooks/party/usePartyLists";
import { useOnline } from "../../hooks/useOnline";
import type { RootScreenProps } from "../../navigation/types";
import { partyCountsOf } from "../../utils/words/partyWords";
import NoPartyView from "./NoPartyView";
import OrganiserDialog, { type OrganiserAct } from "./OrganiserDialog";
import OrganiserMenu from "./OrganiserMenu";
import PartyInvitePanel from "./PartyInvitePanel";

type Props = RootScreenProps<"Party">;

function OrganiserView({ party, navigation }: Props & { party: Party }) {
  const { id: partyId } = party;
  const wall = usePartyWall(partyId);
  const { downloading } = usePartyActions(partyId);
  const isOnline = useOnline();
  const [panel, setPanel] = useState<"menu" | OrganiserAct | null>(null);
  const closePanel = () => setPanel(null);
  const handleBack = () => navigation.popTo("Tabs");

  return (
    <Screen
      scroll={false}
      header={
        <PushedHeader
          title={party.title}
          subtitle={
            <AppText variant="caption" tone="muted" center>
              {partyCountsOf(party)}
            </AppText>
          }
          onBack={handleBack}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setPanel("menu")}
            />
          }
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Download all"
            icon="download-outline"
            variant="dark"
            className="grow"
            compact
            busy={downloading.busy}
            disabled={!isOnline || party.stripCount === 0}
            onPress={() => void downloading.run()}
          />
          {party.code !== null && (
            <Button
              label="End party"
              variant="outline"
              className="grow"
              compact
              disabled={!isOnline}
              onPress={() => setPanel({ type: "end" })}
            />
          )}
        </View>
      }
    >
      {!isOnline && <OfflineBanner className="mx-4 mt-3" />}
      <PagedList
        {...wall}
        header={
          <PartyInvitePanel
            party={party}
            onTableCard={() => navigation.navigate("TableCard", { partyId })}
          />
        }
        keyOf={({ id }) => id}
        columns={2}
        skeletonHeight={200}
        empty={
          <EmptyState
            icon="images-outline"
            title="No strips on the wall"
            message="Those that guests show at the party appear here."
          />
        }
        renderItem={(strip) => (
          <WallCard
            strip={strip}
            onPress={() =>
              navigation.navigate("StripDetail", { stripId: strip.id })
            }
            onHide={() => setPanel({ type: "hide", stripId: strip.id })}
          />
        )}
      />
      {panel === "menu" ? (
        <OrganiserMenu
          party={party}
          onGuests={() => navigation.navigate("PartyGuests", { partyId })}
          onAct={setPanel}
          onClose={closePanel}
        />
      ) : (
        panel && (
          <OrganiserDialog
            partyId={partyId}
            act={panel}
            onDone={panel.type === "delete" ? handleBack : undefined}
            onClose={closePanel}
          />
        )
      )}
    </Screen>
  );
}

/** A party's page: its invite and its wall. */
export default function OrganiserScreen(props: Props) {
  const found = useParty(props.route.params.partyId);
  return found.party ? (
    <OrganiserView {...props} party={found.party} />
  ) : (
    <NoPartyView {...found} onBack={() => props.navigation.popTo("Tabs")} />
  );
}
