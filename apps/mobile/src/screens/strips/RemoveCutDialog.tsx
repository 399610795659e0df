import ConfirmDialog from "../../components/ConfirmDialog";
import { useSafetyActions } from "../../hooks/account/useSafetyActions";
import { showSuccess } from "../../utils/toast";

interface RemoveCutDialogProps {
  stripId: string;
  onRemoved: () => void;
  onClose: () => void;
}

export default function RemoveCutDialog({
  stripId,
  onRemoved,
  onClose,
}: RemoveCutDialogProps) {
  const { removal } = useSafetyActions();
  async function handleConfirm() {
    if (!(await removal.run(stripId))) return;
    showSuccess("Your cut was removed.");
    onRemoved();
  }
  return (
    <ConfirmDialog
      visible
      title="Remove your cut?"
      message="Your picture and voice tag are deleted for good, and the strip leaves your Rolls. The others keep theirs. Copies that were already saved or shared stay as they are."
      confirmLabel="Remove cut"
      destructive
      busy={removal.busy}
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
