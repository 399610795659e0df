import Button from "../../components/Button";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useIsNameOnly } from "../../hooks/account/useSession";
import { useSignOut } from "../../hooks/account/useSignOut";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useOnline } from "../../hooks/useOnline";
import { costOfLeaving } from "../../utils/words/boothWords";

const LOST_ROLLS =
  "With only a name, there is no way to sign back in. Your cuts would stay in your friends' strips, and you couldn't remove them.";
const SEAT_STAYS =
  "You're offline, so your seat can't be given up, and your friends may wait for you.";

interface SignOutDialogProps {
  onKeepRolls: () => void;
  onClose: () => void;
}

/** For someone who would lose something by signing out: a seat, or rolls that have no account. */
export default function SignOutDialog({
  onKeepRolls,
  onClose,
}: SignOutDialogProps) {
  const room = useBoothRoom();
  const isNameOnly = useIsNameOnly();
  const isOnline = useOnline();
  const { run, busy } = useSignOut();
  const costs = [
    isNameOnly && LOST_ROLLS,
    room &&
      (isOnline
        ? `You also leave your booth. ${costOfLeaving(room)}`
        : SEAT_STAYS),
  ];
  return (
    <ConfirmDialog
      visible
      title={isNameOnly ? "Sign out and lose your rolls?" : "Sign out?"}
      message={costs.filter(Boolean).join(" ")}
      confirmLabel="Sign out"
      destructive
      busy={busy}
      onConfirm={() => void run()}
      onCancel={onClose}
    >
      {isNameOnly && (
        <Button
          label="Keep your rolls"
          variant="dark"
          disabled={busy}
          onPress={onKeepRolls}
        />
      )}
    </ConfirmDialog>
  );
}
