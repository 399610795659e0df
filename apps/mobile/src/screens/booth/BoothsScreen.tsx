import type { Person } from "@booth/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import ActionTile from "../../components/Booth/ActionTile";
import LobbyCard from "../../components/Booth/LobbyCard";
import EmptyState from "../../components/EmptyState";
import Button from "../../components/Button";
import OfflineBanner from "../../components/OfflineBanner";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import TabHeader from "../../components/TabHeader";
import { useIsNameOnly } from "../../hooks/account/useSession";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useLobby } from "../../hooks/booth/useLobby";
import { useOnline } from "../../hooks/useOnline";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { useServerTime } from "../../hooks/booth/useServerTime";
import type { TabScreenProps } from "../../navigation/types";
import AccountNeeded from "../AccountNeeded";
import MyParties from "../party/MyParties";
import PersonSheet from "../strips/PersonSheet";
import InviteNotice from "./InviteNotice";
import OpenBoothSheet from "./OpenBoothSheet";

const AGE_TICK_MS = 5000;

export default function BoothsScreen({ navigation }: TabScreenProps<"Booths">) {
  const isOnline = useOnline();
  const isNameOnly = useIsNameOnly();
  const lobby = useLobby(!isNameOnly);
  const now = useServerTime(AGE_TICK_MS);
  const myBoothId = useBoothRoom()?.booth.id;
  const { takeSeat, busy } = useSeatTaking();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [panel, setPanel] = useState<"open" | Person | null>(null);
  const closePanel = () => setPanel(null);
  // A sheet would lie over the room, when a countdown calls me there.
  if (!useIsFocused() && panel) closePanel();

  function handleJoin(boothId: string) {
    if (busy) return;
    setChosenId(boothId);
    void takeSeat({ type: "join", to: { boothId } });
  }

  const handleHostParty = () =>
    navigation.navigate(isNameOnly ? "KeepRolls" : "HostParty");

  const header = (
    <View className="gap-4">
      <InviteNotice />
      <View className="flex-row gap-3">
        <ActionTile
          icon="add"
          label="Open booth"
          variant="accent"
          disabled={!isOnline}
          onPress={() =>
            isNameOnly ? navigation.navigate("KeepRolls") : setPanel("open")
          }
        />
        <ActionTile
          icon="keypad-outline"
          label="Join by code"
          disabled={!isOnline}
          onPress={() => navigation.navigate("JoinByCode")}
        />
      </View>
      <Button
        label="Host a party"
        icon="balloon-outline"
        variant="outline"
        disabled={!isOnline}
        onPress={handleHostParty}
      />
      <MyParties
        onOpen={(partyId) => navigation.navigate("Party", { partyId })}
      />
      {isOnline ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="section"
          className="-mb-1 mt-2"
        >
          Lobby
        </AppText>
      ) : (
        <OfflineBanner />
      )}
    </View>
  );

  if (isNameOnly) {
    return (
      <Screen inTabs header={<TabHeader title="Booths" />}>
        {header}
        <AccountNeeded place="The Lobby" />
      </Screen>
    );
  }
  return (
    <Screen inTabs scroll={false} header={<TabHeader title="Booths" />}>
      <PagedList
        header={header}
        items={isOnline ? lobby.items : []}
        keyOf={(booth) => booth.id}
        renderItem={(booth) => (
          <LobbyCard
            booth={booth}
            now={now}
            isMine={booth.id === myBoothId}
            busy={busy && booth.id === chosenId}
            onPress={() => handleJoin(booth.id)}
            onMore={() => setPanel(booth.host)}
          />
        )}
        loading={isOnline && lobby.loading}
        error={isOnline && lobby.error}
        onRetry={lobby.onRetry}
        hasMore={lobby.hasMore}
        onEndReached={lobby.onEndReached}
        skeletonHeight={80}
        empty={
          isOnline ? (
            <EmptyState
              icon="people-outline"
              title="No open booths — open one."
              message="Lobby booths show up here as they open."
            />
          ) : null
        }
      />
      {panel === "open" ? (
        <OpenBoothSheet onHostParty={handleHostParty} onClose={closePanel} />
      ) : (
        panel && <PersonSheet person={panel} onClose={closePanel} />
      )}
    </Screen>
  );
}
