import { useState } from "react";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useBlockedIds } from "../../hooks/account/useBlockedPeople";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useSeatActions } from "../../hooks/booth/useSeatActions";
import { costOfLeaving } from "../../utils/words/boothWords";

/** Offers a guest the way out of a booth that holds someone they have blocked. A host's block removes them. */
export default function BlockedMemberDialog() {
  const room = useBoothRoom();
  const blockedIds = useBlockedIds();
  const { leaving } = useSeatActions();
  const [answered, setAnswered] = useState<string[]>([]);
  if (!room || room.isHost || room.booth.state === "lab") return null;

  const { id: boothId, seats } = room.booth;
  const question = seats
    .filter(({ person }) => blockedIds.includes(person.id))
    .map(({ person }) => `${boothId}:${person.id}`)
    .find((key) => !answered.includes(key));
  if (!question) return null;
  return (
    <ConfirmDialog
      visible
      title="Leave this booth?"
      message={`Someone you blocked is in it. If you stay, you will be in one strip together. ${costOfLeaving(room)}`}
      confirmLabel="Leave booth"
      cancelLabel="Stay"
      destructive
      busy={leaving.busy}
      onConfirm={() => void leaving.run()}
      onCancel={() => setAnswered([...answered, question])}
    />
  );
}
