import Banner from "../components/Banner";
import Button from "../components/Button";
import EmailField from "../components/Session/EmailField";
import PasswordField from "../components/Session/PasswordField";
import ProviderButtons from "../components/Session/ProviderButtons";
import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { LEGAL_PAGES } from "../config/legalPages";
import { useForgottenPassword } from "../hooks/account/useForgottenPassword";
import { useSession } from "../hooks/account/useSession";
import { useSignIn } from "../hooks/account/useSignIn";
import { useSite } from "../hooks/account/useSite";
import type { RootScreenProps } from "../navigation/types";
import InviteNotice from "./booth/InviteNotice";

export default function SignInScreen({
  navigation,
}: RootScreenProps<"SignIn">) {
  const site = useSite();
  const { hasExpired } = useSession();
  const { control, failure, busy, isNew, submit, ...signIn } = useSignIn();
  const forgotten = useForgottenPassword(site, signIn.askForEmail);

  return (
    <WelcomePage
      notice={<InviteNotice />}
      title={isNew ? "Make your account" : "Shared Photo Booth"}
      subtitle="Four friends, one countdown, one strip."
      links={LEGAL_PAGES.map(({ page, title }) => (
        <TextLink
          key={page}
          label={title}
          onPress={() => navigation.navigate("Legal", { page })}
        />
      ))}
    >
      {hasExpired && !isNew && (
        <Banner
          tone="info"
          message="You were signed out, because your session expired or was ended on another device."
        />
      )}
      <EmailField
        control={control}
        name="email"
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
    </WelcomePage>
  );
}
