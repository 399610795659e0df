import { useEffect } from "react";
import Banner from "../components/Banner";
import Button from "../components/Button";
import CheckingLink from "../components/Session/CheckingLink";
import PasswordField from "../components/Session/PasswordField";
import ReplacedAccountBanner from "../components/Session/ReplacedAccountBanner";
import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { usePasswordReset } from "../hooks/account/usePasswordReset";
import { useIsNameOnly } from "../hooks/account/useSession";
import { useWayBack } from "../hooks/useWayBack";
import type { RootScreenProps } from "../navigation/types";

export default function ResetPasswordScreen({
  route,
}: RootScreenProps<"ResetPassword">) {
  const { link, replaced, control, failure, busy, isDone, submit } =
    usePasswordReset(route.params?.token);
  const isNameOnly = useIsNameOnly();
  const goBack = useWayBack();
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone, goBack]);

  if (!link.data) {
    return (
      <WelcomePage
        title="Reset your password"
        subtitle="A link works once, for an hour."
        links={<TextLink label="Back" onPress={goBack} />}
      >
        <CheckingLink error={link.error} onRetry={() => void link.refetch()} />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage
      title="Reset your password"
      subtitle={`Other devices will be signed out of ${link.data.email ?? "your account"}.`}
      links={<TextLink label="Cancel" onPress={goBack} />}
    >
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      {isNameOnly && (
        <Banner
          tone="info"
          message="The rolls on this device will move into that account."
        />
      )}
      {replaced && <ReplacedAccountBanner account={replaced} />}
      {failure && <Banner tone="danger" message={failure} />}
      <Button
        label={replaced ? "Sign out and save password" : "Save password"}
        variant="dark"
        busy={busy}
        onPress={submit}
      />
    </WelcomePage>
  );
}
