import { View } from "react-native";
import AppText from "../components/AppText";
import Button from "../components/Button";
import ProfileFields from "../components/Profile/ProfileFields";
import Screen from "../components/Screen";
import TextLink from "../components/Session/TextLink";
import { useProfileForm } from "../hooks/account/useProfileForm";
import { useSession } from "../hooks/account/useSession";

export default function ProfileSetupScreen() {
  const { signOut } = useSession();
  const { fields, busy } = useProfileForm();
  return (
    <Screen
      background="surface"
      footer={
        <Button
          label="Continue"
          variant="dark"
          busy={busy}
          onPress={fields.onSubmit}
        />
      }
    >
      <View className="gap-1 pt-6">
        <AppText role="heading" variant="title">
          What do people call you?
        </AppText>
        <AppText tone="muted">Your name is all that a booth needs.</AppText>
      </View>
      <ProfileFields {...fields} />
      <View className="mt-auto">
        <TextLink label="Sign out" onPress={() => void signOut()} />
      </View>
    </Screen>
  );
}
