import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { useSignIn } from "../hooks/account/useSignIn";
import { useReturnToStrip } from "../hooks/strips/useWantedStrip";
import { useWayBack } from "../hooks/useWayBack";
import type { RootScreenProps } from "../navigation/types";
import SignInForm from "./SignInForm";

export default function KeepRollsScreen({
  navigation,
}: RootScreenProps<"KeepRolls">) {
  const signIn = useSignIn({ startsNew: true });
  const goBack = useWayBack();
  const below = navigation.getState().routes.at(-2)?.params;
  useReturnToStrip(below && "stripId" in below ? below.stripId : undefined);
  return (
    <WelcomePage
      title="Keep your rolls"
      subtitle="Make an account, or sign in to yours. Your strips and your seat come with you."
      failure={signIn.failure}
      onDismissFailure={signIn.dismissFailure}
      links={<TextLink label="Not now" onPress={goBack} />}
    >
      <SignInForm {...signIn} />
    </WelcomePage>
  );
}
