import { useWindowDimensions, View } from "react-native";
import Banner from "../components/Banner";
import LegalLinks from "../components/Session/LegalLinks";
import SampleStrip from "../components/Session/SampleStrip";
import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { useSession } from "../hooks/account/useSession";
import { useSignIn } from "../hooks/account/useSignIn";
import { useSite } from "../hooks/account/useSite";
import { usePendingInvite } from "../hooks/booth/usePendingInvite";
import type { RootScreenProps } from "../navigation/types";
import CodeCard from "./booth/CodeCard";
import InviteNotice from "./booth/InviteNotice";
import SignInForm from "./SignInForm";

/** Under this height, the providers' buttons take the place of the picture. */
const ROOM_FOR_BOTH = 740;

export default function SignInScreen({
  navigation,
}: RootScreenProps<"SignIn">) {
  const { hasExpired } = useSession();
  const signIn = useSignIn();
  const { isNew } = signIn;
  const invite = usePendingInvite();
  const hasProviders = Boolean(useSite()?.providers.length);
  const isShort = useWindowDimensions().height < ROOM_FOR_BOTH;

  return (
    <WelcomePage
      picture={hasProviders && isShort ? null : <SampleStrip />}
      failure={signIn.failure}
      onDismissFailure={signIn.dismissFailure}
      notice={
        invite ? (
          <View>
            <InviteNotice />
            <TextLink label="Sit down with only a name" onPress={invite.show} />
          </View>
        ) : (
          !isNew && <CodeCard />
        )
      }
      title={isNew ? "Make your account" : "Shared Photo Booth"}
      subtitle="Four friends, one countdown, one strip."
      links={
        <LegalLinks onOpen={(page) => navigation.navigate("Legal", { page })} />
      }
    >
      {hasExpired && !isNew && (
        <Banner
          tone="info"
          message="You were signed out, because your session expired or was ended somewhere else."
        />
      )}
      <SignInForm {...signIn} />
    </WelcomePage>
  );
}
