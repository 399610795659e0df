import Button from "../../components/Button";
import MenuList from "../../components/MenuList";
import WalletCard from "../../components/PrintLab/WalletCard";
import ProfileCard from "../../components/Profile/ProfileCard";
import Screen from "../../components/Screen";
import TabHeader from "../../components/TabHeader";
import { useEmulsion } from "../../hooks/useEmulsion";
import { useSession } from "../../hooks/useSession";
import type { TabScreenProps } from "../../navigation/types";

export default function AtelierScreen({
  navigation,
}: TabScreenProps<"Atelier">) {
  const { wallet } = useEmulsion();
  const { account, signOut } = useSession();
  return (
    <Screen inTabs header={<TabHeader title="Atelier" />}>
      {account && <ProfileCard account={account} />}
      <WalletCard emulsion={wallet?.emulsion}>
        <Button
          label="Print Lab"
          icon="color-palette-outline"
          onPress={() => navigation.navigate("PrintLab")}
        />
      </WalletCard>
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
