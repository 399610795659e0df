import { useState } from "react";
import Button from "../../components/Button";
import MenuList from "../../components/MenuList";
import WalletCard from "../../components/PrintLab/WalletCard";
import ProfileCard from "../../components/Profile/ProfileCard";
import Screen from "../../components/Screen";
import TabHeader from "../../components/TabHeader";
import { LEGAL_PAGES } from "../../config/legalPages";
import { useEmulsion } from "../../hooks/account/useEmulsion";
import { useSession } from "../../hooks/account/useSession";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import type { TabScreenProps } from "../../navigation/types";
import KeepRollsNotice from "../KeepRollsNotice";
import DeleteAccountDialog from "./DeleteAccountDialog";
import SignOutDialog from "./SignOutDialog";

const BEHIND_PASSWORD = [
  { screen: "ChangeEmail", icon: "mail-outline", label: "Change email" },
  { screen: "ChangePassword", icon: "key-outline", label: "Change password" },
] as const;

export default function AtelierScreen({
  navigation,
}: TabScreenProps<"Atelier">) {
  const { wallet, pending } = useEmulsion();
  const { account, signOut } = useSession();
  const isSeated = useBoothRoom() !== null;
  const [question, setQuestion] = useState<"signOut" | "delete" | null>(null);

  return (
    <Screen inTabs header={<TabHeader title="Atelier" />}>
      {account && <ProfileCard account={account} />}
      <KeepRollsNotice />
      <WalletCard emulsion={wallet?.emulsion} pending={pending}>
        <Button
          label="Print Lab"
          icon="color-palette-outline"
          onPress={() => navigation.navigate("PrintLab")}
        />
      </WalletCard>
      <MenuList
        items={[
          {
            icon: "person-outline",
            label: "Edit profile",
            onPress: () => navigation.navigate("EditProfile"),
          },
          ...(account?.hasPassword ? BEHIND_PASSWORD : []).map(
            ({ screen, ...row }) => ({
              ...row,
              onPress: () => navigation.navigate(screen),
            }),
          ),
          {
            icon: "ban-outline",
            label: "Blocked people",
            onPress: () => navigation.navigate("BlockedPeople"),
          },
          ...LEGAL_PAGES.map(({ page, title, icon }) => ({
            icon,
            label: title,
            onPress: () => navigation.navigate("Legal", { page }),
          })),
        ]}
      />
      <MenuList
        items={[
          {
            icon: "log-out-outline",
            label: "Sign out",
            onPress: () =>
              account?.isNameOnly || isSeated
                ? setQuestion("signOut")
                : void signOut(),
          },
          {
            icon: "trash-outline",
            label: "Delete my account",
            danger: true,
            onPress: () => setQuestion("delete"),
          },
        ]}
      />
      {question === "signOut" && (
        <SignOutDialog
          onKeepRolls={() => {
            setQuestion(null);
            navigation.navigate("KeepRolls");
          }}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === "delete" && (
        <DeleteAccountDialog onClose={() => setQuestion(null)} />
      )}
    </Screen>
  );
}
