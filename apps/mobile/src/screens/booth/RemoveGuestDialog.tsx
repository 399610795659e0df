import type { Person } from "@booth/protocol";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useSeatActions } from "../../hooks/booth/useSeatActions";

interface RemoveGuestDialogProps {
  guest: Person | null;
  onClose: () => void;
}

export default function RemoveGuestDialog({
  guest,
  onClose,
}: RemoveGuestDialogProps) {
  const { removal } = useSeatActions();
  if (!guest) return null;
  return (
    <ConfirmDialog
      visible
      title={`Remove ${guest.displayName}?`}
      message={
        guest.isPractice
          ? "Its seat is then free for a friend."
          : "They lose their seat and can't come back to this booth. You can then get a new code."
      }
      confirmLabel="Remove"
      destructive
      busy={removal.busy}
      onConfirm={() => void removal.run(guest).then(onClose)}
      onCancel={onClose}
    />
  );
}
