import AppText from "../components/AppText";
import Banner from "../components/Banner";
import Button from "../components/Button";
import CheckingLink from "../components/Session/CheckingLink";
import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { useHandover } from "../hooks/account/useHandover";
import { useWayBack } from "../hooks/useWayBack";

export default function HandoverScreen() {
  const goBack = useWayBack();
  const { owner, replaced, error, retry, busy, accept } = useHandover(goBack);
  return (
    <WelcomePage
      title="Continue in this browser"
      subtitle="Your seat and your rolls come with you."
      links={
        <TextLink label={owner ? "That's not me" : "Back"} onPress={goBack} />
      }
    >
      {owner ? (
        <>
          <AppText center>
            Go on only if you made this link yourself, just now. If someone sent
            it to you, they would see the pictures that you take here.
          </AppText>
          {replaced && (
            <Banner
              message={`This signs ${replaced.displayName ?? "the present account"} out of this browser.${replaced.isNameOnly ? " With only a name, their rolls would be lost." : ""}`}
            />
          )}
          <Button
            label={`Continue as ${owner.displayName}`}
            busy={busy}
            onPress={accept}
          />
        </>
      ) : (
        <CheckingLink error={error} onRetry={retry} />
      )}
    </WelcomePage>
  );
}
