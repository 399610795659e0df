import Tool from "../../../components/Shoot/Tool";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useTask } from "../../../hooks/useTask";
import { useOnline } from "../../../hooks/useOnline";
import type { ShootParts } from "../../../types/shoot";
import { isGathering } from "../../../utils/shootSeats";

/** Calls another shared round, once the last has run. */
export default function AgainTogetherTool({ room, shoot }: ShootParts) {
  const again = useTask(useShootSession().shootAgain);
  const isOnline = useOnline();
  if (isGathering(room.booth)) return null;
  return (
    <Tool
      label="Again together"
      icon="people"
      disabled={!isOnline || !shoot.canShootAgain}
      onPress={() => void again.run()}
    />
  );
}
