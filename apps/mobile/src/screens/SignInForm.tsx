import Banner from "../components/Banner";
import Button from "../components/Button";
import EmailField from "../components/Session/EmailField";
import PasswordField from "../components/Session/PasswordField";
import TextLink from "../components/Session/TextLink";
import { useForgottenPassword } from "../hooks/account/useForgottenPassword";
import type { useSignIn } from "../hooks/account/useSignIn";
import { useSite } from "../hooks/account/useSite";
import ProviderButtons from "./ProviderButtons";

/** Every way into an account, new or old. */
export default function SignInForm({
  control,
  busy,
  isNew,
  submit,
  ...signIn
}: ReturnType<typeof useSignIn>) {
  const site = useSite();
  const forgotten = useForgottenPassword(site, signIn.askForEmail);
  return (
    <>
      <ProviderButtons
        providers={site?.providers ?? []}
        busyId={signIn.busyProviderId}
        onChoose={signIn.signInWith}
      />
      <EmailField
        control={control}
        name="email"
        label="Email"
        onSubmitEditing={signIn.focusPassword}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew={isNew}
        onSubmitEditing={submit}
      >
        {!isNew && (
          <TextLink
            label={forgotten.busy ? "Sending…" : "Forgot password?"}
            onPress={forgotten.ask}
          />
        )}
      </PasswordField>
      {!isNew && forgotten.notice && (
        <Banner tone="info" message={forgotten.notice} />
      )}
      <Button
        label={isNew ? "Create account" : "Sign in"}
        variant="dark"
        busy={busy}
        onPress={submit}
      />
      <Button
        label={isNew ? "I already have an account" : "Create account"}
        variant="outline"
        onPress={signIn.toggleIsNew}
      />
    </>
  );
}
