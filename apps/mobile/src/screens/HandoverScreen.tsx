import { useEffect } from "react";
import AppText from "../components/AppText";
import Button from "../components/Button";
import CheckingLink from "../components/Session/CheckingLink";
import ReplacedAccountBanner from "../components/Session/ReplacedAccountBanner";
import TextLink from "../components/Session/TextLink";
import WelcomePage from "../components/Session/WelcomePage";
import { useHandover } from "../hooks/account/useHandover";
import { useIsNameOnly } from "../hooks/account/useSession";
import { useWayBack } from "../hooks/useWayBack";
import type { RootScreenProps } from "../navigation/types";

export default function HandoverScreen({
  navigation,
  route,
}: RootScreenProps<"Handover">) {
  const goBack = useWayBack();
  const { owner, replaced, error, retry, busy, isDone, accept } = useHandover();
  const goesOn = useIsNameOnly() && route.params?.next === "KeepRolls";
  useEffect(() => {
    if (!isDone) return;
    if (goesOn)
      navigation.reset({ routes: [{ name: "Tabs" }, { name: "KeepRolls" }] });
    else goBack();
  }, [isDone, goesOn, goBack, navigation]);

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
          {replaced && <ReplacedAccountBanner account={replaced} />}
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
