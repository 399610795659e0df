import type { Person } from "@booth/protocol";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useGuestRemoval } from "../../hooks/booth/useSeatActions";

interface RemoveGuestDialogProps {
  guest: Person | null;
  onClose: () => void;
}

export default function RemoveGuestDialog({
  guest,
  onClose,
}: RemoveGuestDialogProps) {
  const removal = useGuestRemoval();
  if (!guest) return null;
  return (
    <ConfirmDialog
      visible
      title={`Remove ${guest.displayName}?`}
      message="They lose their seat and can't come back to this booth. You can then get a new code."
      confirmLabel="Remove"
      destructive
      busy={removal.busy}
      onConfirm={() => void removal.run(guest.id).then(onClose)}
      onCancel={onClose}
    />
  );
}
