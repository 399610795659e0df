import Banner from "../components/Banner";
import Button from "../components/Button";
import FormField from "../components/FormField";
import PasswordField from "../components/Session/PasswordField";
import ProviderButtons from "../components/Session/ProviderButtons";
import TextLink from "../components/Session/TextLink";
import { useForgottenPassword } from "../hooks/account/useForgottenPassword";
import type { useSignIn } from "../hooks/account/useSignIn";
import { useSite } from "../hooks/account/useSite";

/** Every way into an account, new or old. */
export default function SignInForm({
  control,
  failure,
  busy,
  isNew,
  submit,
  ...signIn
}: ReturnType<typeof useSignIn>) {
  const site = useSite();
  const forgotten = useForgottenPassword(site, signIn.askForEmail);
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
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
      {failure && <Banner tone="danger" message={failure} />}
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
      <ProviderButtons
        providers={site?.providers ?? []}
        busyId={signIn.busyProviderId}
        onChoose={signIn.signInWith}
      />
    </>
  );
}
