import type { Person } from "@booth/protocol";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Portrait from "../../components/Portrait";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import {
  useBlockedPeople,
  useBlocking,
} from "../../hooks/account/useBlockedPeople";
import type { RootScreenProps } from "../../navigation/types";

export default function BlockedPeopleScreen({
  navigation,
}: RootScreenProps<"BlockedPeople">) {
  const { people, error, refresh } = useBlockedPeople();
  return (
    <Screen
      scroll={false}
      header={
        <PushedHeader title="Blocked people" onBack={navigation.goBack} />
      }
    >
      <PagedList
        items={people ?? []}
        keyOf={({ id }) => id}
        renderItem={(person) => <BlockedPerson person={person} />}
        loading={people === null}
        error={error}
        onRetry={() => void refresh()}
        skeletonHeight={68}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You haven't blocked anyone."
            message="To block someone, open a strip that they are in and press the dots beside their name."
          />
        }
      />
    </Screen>
  );
}

function BlockedPerson({ person }: { person: Person }) {
  const blocking = useBlocking();
  return (
    <Card
      padded={false}
      role="group"
      aria-label={person.displayName}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Portrait person={person} />
      <AppText weight="medium" numberOfLines={1} className="flex-1">
        {person.displayName}
      </AppText>
      <Button
        label="Unblock"
        variant="outline"
        compact
        busy={blocking.busy}
        onPress={() => void blocking.run(person.id, false)}
      />
    </Card>
  );
}
