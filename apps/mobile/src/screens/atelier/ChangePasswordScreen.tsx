import ChangePage from "../../components/Session/ChangePage";
import PasswordField from "../../components/Session/PasswordField";
import { usePasswordChange } from "../../hooks/account/useSignInChanges";
import type { RootScreenProps } from "../../navigation/types";

export default function ChangePasswordScreen({
  navigation,
}: RootScreenProps<"ChangePassword">) {
  const { control, setFocus, failure, busy, submit } = usePasswordChange(
    navigation.goBack,
  );
  return (
    <ChangePage
      title="Change password"
      consequence="Your other devices will be signed out."
      failure={failure}
      busy={busy}
      onSave={submit}
      onBack={navigation.goBack}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        isNew={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
    </ChangePage>
  );
}
