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
  return (
    <ConfirmDialog
      visible
      title="You are in another booth"
      message={room ? costOfLeaving(room) : undefined}
      confirmLabel={
        request.type === "open" ||
        request.type === "reopen" ||
        (request.type === "join" && request.ownBooth)
          ? "Leave it and open"
          : "Leave it and join"
      }
      destructive
      onConfirm={() => choose("leave")}
      onCancel={() => choose("cancel")}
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
