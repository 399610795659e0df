import { useEffect } from "react";
import { useSession } from "../hooks/account/useSession";
import { BoothRoomScreen, loadTheRest, Navigation } from "./chunks";

export default function Root() {
  const { stage } = useSession();
  useEffect(() => {
    if (stage === "signedIn") loadTheRest();
  }, [stage]);

  return <Navigation BoothRoomScreen={BoothRoomScreen} />;
}
