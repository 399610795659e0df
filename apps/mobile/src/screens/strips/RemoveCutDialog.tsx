import type { Person } from "@booth/protocol";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useSafetyActions } from "../../hooks/account/useSafetyActions";
import { useSession } from "../../hooks/account/useSession";
import { showSuccess } from "../../utils/toast";

interface RemoveCutDialogProps {
  stripId: string;
  /** A strip's members, or the seats of an unfinished roll. */
  members: { person: Person | null }[];
  onRemoved: () => void;
  onClose: () => void;
}

export default function RemoveCutDialog({
  stripId,
  members,
  onRemoved,
  onClose,
}: RemoveCutDialogProps) {
  const { removal } = useSafetyActions();
  const myId = useSession().account?.id;
  const hasOthers = members.some(
    ({ person }) => person && !person.isPractice && person.id !== myId,
  );
  const outcome = hasOthers
    ? "Your picture and voice tag are deleted for good, and the strip leaves your Rolls. The others keep theirs."
    : "You are the only person in this strip, so all of it is deleted for good.";
  async function handleConfirm() {
    if (!(await removal.run(stripId))) return;
    showSuccess("Your cut was removed.");
    onRemoved();
  }
  return (
    <ConfirmDialog
      visible
      title="Remove your cut?"
      message={`${outcome} Copies that were already saved or shared stay as they are.`}
      confirmLabel="Remove cut"
      destructive
      busy={removal.busy}
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
