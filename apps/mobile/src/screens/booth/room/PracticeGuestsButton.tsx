import Button from "../../../components/Button";
import { useSeatActions } from "../../../hooks/booth/useSeatActions";
import { useOnline } from "../../../hooks/useOnline";
import type { BoothRoom } from "../../../types/booth";

/** For the host of a Private booth who is alone, or one short. */
export default function PracticeGuestsButton({ booth, isHost }: BoothRoom) {
  const { adding } = useSeatActions();
  const isOffline = !useOnline();
  if (!isHost || booth.kind !== "private") return null;
  return (
    <Button
      label="Add practice guests"
      icon="paw-outline"
      variant="outline"
      busy={adding.busy}
      disabled={isOffline}
      onPress={() => void adding.run()}
    />
  );
}
