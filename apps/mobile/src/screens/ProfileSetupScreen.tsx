import { View } from "react-native";
import AppText from "../components/AppText";
import Button from "../components/Button";
import DisplayNameField from "../components/Profile/DisplayNameField";
import Screen from "../components/Screen";
import TextLink from "../components/Session/TextLink";
import { useProfileForm } from "../hooks/useProfileForm";
import { useSession } from "../hooks/useSession";

export default function ProfileSetupScreen() {
  const { signOut } = useSession();
  const { control, busy, submit } = useProfileForm();
  return (
    <Screen
      background="surface"
      footer={
        <Button label="Continue" variant="dark" busy={busy} onPress={submit} />
      }
    >
      <View className="gap-1 pt-6">
        <AppText role="heading" variant="title">
          What do your friends call you?
        </AppText>
        <AppText tone="muted">You can change this later in Atelier.</AppText>
      </View>
      <DisplayNameField control={control} onSubmit={submit} />
      <View className="mt-auto">
        <TextLink label="Sign out" onPress={() => void signOut()} />
      </View>
    </Screen>
  );
}
