import Banner from "../../components/Banner";
import { usePendingInvite } from "../../hooks/booth/usePendingInvite";
import { useSession } from "../../hooks/account/useSession";
import { usePartyQuestion } from "../../hooks/party/usePartyQuestion";

/** An opened invite link that has yet to become a seat. It knows nothing of the booth but its code. */
export default function InviteNotice() {
  const invite = usePendingInvite();
  const { stage } = useSession();
  const isAsking = usePartyQuestion() !== null;
  if (!invite || isAsking) return null;
  return (
    <Banner
      tone="info"
      icon="ticket-outline"
      message={
        stage === "signedIn"
          ? `Taking your seat in booth ${invite.code}…`
          : `You're invited to booth ${invite.code}.`
      }
      action={{ label: "Not now", onPress: invite.dismiss }}
    />
  );
}
