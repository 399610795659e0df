import { useEffect, useState } from "react";
import { useSession } from "../hooks/account/useSession";
import { useShownInvite } from "../hooks/booth/useInvitePage";
import { screenSecret } from "../hooks/party/screenSecret";
import InviteScreen from "../screens/InviteScreen";
import {
  BoothRoomScreen,
  LegalView,
  loadTheRest,
  Navigation,
  ScreenPage,
} from "./chunks";

/** An invite's page stands outside the navigator, so that a browser can show it before that has loaded. */
export default function Root() {
  const { stage } = useSession();
  const code = useShownInvite();
  const [hasShownInvite, setHasShownInvite] = useState(false);
  useEffect(() => {
    if (stage === "signedIn") loadTheRest();
  }, [stage]);

  if (screenSecret !== null) return <ScreenPage secret={screenSecret} />;
  if (code && stage === "restoring") return null;
  if (code && stage === "signedOut") {
    if (!hasShownInvite) setHasShownInvite(true);
    return (
      <InviteScreen
        key={code}
        code={code}
        onReady={loadTheRest}
        LegalView={LegalView}
      />
    );
  }
  return (
    <Navigation
      BoothRoomScreen={BoothRoomScreen}
      followsInvite={hasShownInvite}
    />
  );
}
