import type { PartyGuest } from "@booth/protocol";
import { format } from "date-fns/format";
import { useState } from "react";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Portrait from "../../components/Portrait";
import PushedHeader from "../../components/PushedHeader";
import RowText from "../../components/RowText";
import Screen from "../../components/Screen";
import Touchable from "../../components/Touchable";
import { usePartyActions } from "../../hooks/party/usePartyActions";
import { usePartyGuests } from "../../hooks/party/usePartyLists";
import type { RootScreenProps } from "../../navigation/types";
import OrganiserDialog from "./OrganiserDialog";

function GuestRow({
  person,
  joinedAt,
  isBarred,
  onPress,
}: PartyGuest & { onPress: () => void }) {
  const action = isBarred ? "Unbar" : "Bar";
  return (
    <Card padded={false} className="flex-row items-center gap-3 py-3 pl-4 pr-2">
      <Portrait person={person} />
      {/* The time tells namesakes apart. */}
      <RowText
        weight="medium"
        description={
          isBarred ? "Barred" : `Came ${format(joinedAt, "d MMM, HH:mm")}`
        }
      >
        {person.displayName}
      </RowText>
      <Touchable
        aria-label={`${action} ${person.displayName}`}
        onPress={() => onPress()}
        className="min-h-touch min-w-touch items-center justify-center px-2"
      >
        <AppText variant="small" weight="semibold" tone="accent">
          {action}
        </AppText>
      </Touchable>
    </Card>
  );
}

export default function PartyGuestsScreen({
  navigation,
  route,
}: RootScreenProps<"PartyGuests">) {
  const guests = usePartyGuests(route.params.partyId);
  const { unbarring } = usePartyActions(route.params.partyId);
  const [toBar, setToBar] = useState<PartyGuest["person"] | null>(null);
  return (
    <Screen
      scroll={false}
      header={
        <PushedHeader title="Guests" onBack={() => navigation.goBack()} />
      }
    >
      <PagedList
        {...guests}
        keyOf={({ person }) => person.id}
        skeletonHeight={68}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody has sat down yet"
            message="Share the invite, or put it on a screen."
          />
        }
        renderItem={(guest) => (
          <GuestRow
            {...guest}
            onPress={() =>
              guest.isBarred
                ? void unbarring.run(guest.person.id)
                : setToBar(guest.person)
            }
          />
        )}
      />
      {toBar && (
        <OrganiserDialog
          partyId={route.params.partyId}
          act={{ type: "bar", person: toBar }}
          onClose={() => setToBar(null)}
        />
      )}
    </Screen>
  );
}
