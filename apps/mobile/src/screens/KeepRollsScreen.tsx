import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { useSignIn } from "../hooks/account/useSignIn";
import { useWayBack } from "../hooks/useWayBack";
import SignInForm from "./SignInForm";

export default function KeepRollsScreen() {
  const signIn = useSignIn({ startsNew: true });
  const goBack = useWayBack();
  return (
    <WelcomePage
      title="Keep your rolls"
      subtitle="Make an account, or sign in to yours. Your strips and your seat come with you."
      links={<TextLink label="Not now" onPress={goBack} />}
    >
      <SignInForm {...signIn} />
    </WelcomePage>
  );
}
