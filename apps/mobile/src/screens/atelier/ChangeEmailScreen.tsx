import EmailField from "../../components/Session/EmailField";
import ChangePage from "../../components/Session/ChangePage";
import PasswordField from "../../components/Session/PasswordField";
import { useEmailChange } from "../../hooks/account/useSignInChanges";
import type { RootScreenProps } from "../../navigation/types";

export default function ChangeEmailScreen({
  navigation,
}: RootScreenProps<"ChangeEmail">) {
  const { control, setFocus, failure, busy, submit } = useEmailChange(
    navigation.goBack,
  );
  return (
    <ChangePage
      title="Change email"
      consequence="Reset links that were sent to your old email will stop working."
      failure={failure}
      busy={busy}
      onSave={submit}
      onBack={navigation.goBack}
    >
      <EmailField
        control={control}
        name="email"
        label="New email"
        onSubmitEditing={() => setFocus("currentPassword")}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        isNew={false}
        onSubmitEditing={submit}
      />
    </ChangePage>
  );
}
