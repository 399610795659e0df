import { useNavigation, type NavigationProp } from "@react-navigation/native";
import EmptyState from "../components/EmptyState";
import PushedHeader from "../components/PushedHeader";
import Screen from "../components/Screen";
import TabHeader from "../components/TabHeader";
import type { RootParams, RootScreenProps } from "../navigation/types";

/** Stands where someone with only a name would find the Lobby, the Archive or Print Lab. */
export default function AccountNeeded({ place }: { place: string }) {
  const navigation = useNavigation<NavigationProp<RootParams>>();
  return (
    <EmptyState
      icon="person-add-outline"
      title={`${place} needs an account`}
      message="Make one or sign in, and your rolls come with you."
      action={{
        label: "Add an account",
        onPress: () => navigation.navigate("KeepRolls"),
      }}
    />
  );
}

export function ArchiveNeedsAccount() {
  return (
    <Screen inTabs header={<TabHeader title="Archive" />}>
      <AccountNeeded place="The Archive" />
    </Screen>
  );
}

export function PrintLabNeedsAccount({
  navigation,
}: RootScreenProps<"PrintLab">) {
  return (
    <Screen
      header={<PushedHeader title="Print Lab" onBack={navigation.goBack} />}
    >
      <AccountNeeded place="Print Lab" />
    </Screen>
  );
}
