import Tool from "../../../components/Shoot/Tool";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useTask } from "../../../hooks/useTask";
import { useOnline } from "../../../hooks/useOnline";
import type { ShootParts } from "../../../types/shoot";

/** The host's new shared countdown, once the first has run. */
export default function AgainTogetherTool({ room, shoot }: ShootParts) {
  const again = useTask(useShootSession().shootAgain);
  const isOnline = useOnline();
  if (!room.isHost || room.booth.shutterAt === null) return null;
  return (
    <Tool
      label="Again together"
      icon="people"
      disabled={!isOnline || shoot.countdown !== null}
      onPress={() => void again.run()}
    />
  );
}
