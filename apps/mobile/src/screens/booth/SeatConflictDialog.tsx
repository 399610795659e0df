import Button from "../../components/Button";
import ConfirmDialog from "../../components/ConfirmDialog";
import { useBoothRoom } from "../../hooks/booth/useBoothRoom";
import { useSeatConflict } from "../../hooks/booth/useSeatTaking";
import { costOfLeaving } from "../../utils/words/boothWords";

export default function SeatConflictDialog() {
  const conflict = useSeatConflict();
  const room = useBoothRoom();
  if (!conflict) return null;
  const { request, choose } = conflict;
  const question = {
    visible: true,
    message: room ? costOfLeaving(room) : undefined,
    destructive: true,
    onConfirm: () => choose("leave"),
    onCancel: () => choose("cancel"),
  };
  // This is mostly asked inside the room, where there is nothing to return to.
  if (request.type === "join" && request.ownBooth) {
    return (
      <ConfirmDialog
        {...question}
        title="Leave your booth for one of your own?"
        confirmLabel="Leave it and open"
        cancelLabel="Stay"
      />
    );
  }
  return (
    <ConfirmDialog
      {...question}
      title="You are in another booth"
      confirmLabel={
        request.type === "open" || request.type === "reopen"
          ? "Leave it and open"
          : "Leave it and join"
      }
    >
      <Button
        label="Return to your booth"
        variant="dark"
        className="-mb-3"
        onPress={() => choose("return")}
      />
    </ConfirmDialog>
  );
}
