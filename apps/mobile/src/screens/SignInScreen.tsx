import Banner from "../components/Banner";
import Button from "../components/Button";
import EmailField from "../components/Session/EmailField";
import PasswordField from "../components/Session/PasswordField";
import WelcomePage from "../components/Session/WelcomePage";
import { useSignIn } from "../hooks/useSignIn";
import InviteNotice from "./booth/InviteNotice";

export default function SignInScreen() {
  const { control, failure, busy, isNew, toggleIsNew, focusPassword, submit } =
    useSignIn();
  return (
    <WelcomePage
      notice={<InviteNotice />}
      title={isNew ? "Make your account" : "Shared Photo Booth"}
      subtitle="Four friends, one countdown, one strip."
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusPassword}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew={isNew}
        onSubmitEditing={submit}
      />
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
        onPress={toggleIsNew}
      />
    </WelcomePage>
  );
}
