import ConfirmDialog from "../../components/ConfirmDialog";
import { useSeatActions } from "../../hooks/booth/useSeatActions";
import type { BoothRoom } from "../../types/booth";
import { costOfLeaving, leaveLabelOf } from "../../utils/words/boothWords";

interface LeaveBoothDialogProps {
  room: BoothRoom;
  visible: boolean;
  onClose: () => void;
}

export default function LeaveBoothDialog({
  room,
  visible,
  onClose,
}: LeaveBoothDialogProps) {
  const { leaving } = useSeatActions();
  const label = leaveLabelOf(room);
  return (
    <ConfirmDialog
      visible={visible}
      title={`${label}?`}
      message={costOfLeaving(room)}
      confirmLabel={label}
      cancelLabel="Stay"
      destructive
      busy={leaving.busy}
      onConfirm={() => void leaving.run().then(onClose)}
      onCancel={onClose}
    />
  );
}
