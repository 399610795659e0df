import ConfirmDialog from "../../components/ConfirmDialog";
import { useAccountDeletion } from "../../hooks/account/useAccountDeletion";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { costOfDeletion } from "../../utils/words/boothWords";

const LOSSES =
  "Your cut and voice tag are blanked in every strip, and your friends keep theirs. Your profile, Emulsion and additions go too, and any party that you host. This can't be undone.";

export default function DeleteAccountDialog({
  onClose,
}: {
  onClose: () => void;
}) {
  const room = useBoothRoom();
  const { run, busy } = useAccountDeletion();
  return (
    <ConfirmDialog
      visible
      title="Delete your account?"
      message={room ? `${costOfDeletion(room)} ${LOSSES}` : LOSSES}
      confirmLabel="Delete for good"
      destructive
      busy={busy}
      onConfirm={() => void run()}
      onCancel={onClose}
    />
  );
}
