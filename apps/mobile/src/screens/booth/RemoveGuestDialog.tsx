import type { Person } from "@booth/protocol";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useSeatActions } from "../../hooks/booth/useSeatActions";

interface RemoveGuestDialogProps {
  guest: Person;
  onClose: () => void;
}

export default function RemoveGuestDialog({
  guest,
  onClose,
}: RemoveGuestDialogProps) {
  const { removal } = useSeatActions();
  return (
    <ConfirmDialog
      visible
      title={`Remove ${guest.displayName}?`}
      message={
        guest.isPractice
          ? "Its seat is then free for a friend."
          : "They lose their seat, and the booth gets a new code so that they can't use the old one. Share it with anyone still to come."
      }
      confirmLabel="Remove"
      destructive
      busy={removal.busy}
      onConfirm={() => void removal.run(guest.id).then(onClose)}
      onCancel={onClose}
    />
  );
}
