import Banner from "../../components/Banner";
import { usePendingInvite } from "../../hooks/booth/usePendingInvite";
import { useSession } from "../../hooks/account/useSession";

/** An opened invite link that has yet to become a seat. It knows nothing of the booth but its code. */
export default function InviteNotice() {
  const invite = usePendingInvite();
  const { stage } = useSession();
  if (!invite) return null;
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
