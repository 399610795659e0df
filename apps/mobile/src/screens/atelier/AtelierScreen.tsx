import MenuList from "../../components/MenuList";
import ProfileCard from "../../components/Profile/ProfileCard";
import Screen from "../../components/Screen";
import TabHeader from "../../components/TabHeader";
import { useSession } from "../../hooks/useSession";

export default function AtelierScreen() {
  const { account, signOut } = useSession();
  return (
    <Screen inTabs header={<TabHeader title="Atelier" />}>
      {account && <ProfileCard account={account} />}
      <MenuList
        items={[
          {
            icon: "log-out-outline",
            label: "Sign out",
            onPress: () => void signOut(),
          },
        ]}
      />
    </Screen>
  );
}
