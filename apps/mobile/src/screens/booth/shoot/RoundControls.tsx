import { View } from "react-native";
import Button from "../../../components/Button";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import { useTask } from "../../../hooks/useTask";
import type { ShootParts } from "../../../types/shoot";

function Choice({
  label,
  act,
}: {
  label: string;
  act: () => Promise<unknown>;
}) {
  const task = useTask(act);
  return (
    <Button
      label={label}
      variant="glass"
      compact
      busy={task.busy}
      disabled={!useOnline()}
      onPress={() => void task.run()}
    />
  );
}

/** What I can do about the shared round. */
export default function RoundControls({ shoot }: ShootParts) {
  const { wait, ready, startNow, sitOut, joinIn } = useShootSession();
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {shoot.canWait && <Choice label="Wait" act={wait} />}
      {shoot.isHolding && <Choice label="Ready" act={ready} />}
      {shoot.canStartNow && <Choice label="Start now" act={startNow} />}
      {shoot.canSitOut && <Choice label="Sit this one out" act={sitOut} />}
      {shoot.canJoinIn && <Choice label="Join in" act={joinIn} />}
    </View>
  );
}
