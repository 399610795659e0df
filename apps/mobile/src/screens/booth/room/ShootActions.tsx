import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import PressArea from "../../../components/PressArea";
import Concealed from "../../../components/Shoot/Concealed";
import Touchable from "../../../components/Touchable";
import { useLiveChoice } from "../../../hooks/shoot/useLiveChoice";
import {
  useShootActions,
  type ShootAction,
} from "../../../hooks/shoot/useShootActions";
import { useTask } from "../../../hooks/useTask";
import type { Control, Shoot, ShootParts } from "../../../types/shoot";
import { isInRound, isShutterNear } from "../../../utils/shootControls";

/** The ways out of a shot, which stay through the 3-2-1. */
const WAYS_OUT: Control[] = ["sitOut", "cancelCountdown"];
/** These do not lead on to the strip, so they never take the accent. */
const STEPS_BACK: Control[] = ["wait", "cancelCountdown", "unlock"];

interface SlotProps {
  action: ShootAction | undefined;
  shoot: Shoot;
  isMain?: boolean;
}

function ActionButton({
  action: { name, label, icon, act, isOff },
  shoot,
  isMain,
}: SlotProps & { action: ShootAction }) {
  const task = useTask(async () => await act());
  const isAccent = isMain && !isOff && !STEPS_BACK.includes(name);
  const plain = isShutterNear(shoot) ? "outline" : "glass";
  return (
    <Button
      label={label}
      icon={isMain ? icon : undefined}
      variant={isAccent ? "accent" : plain}
      busy={task.busy || (name === "askForCamera" && shoot.camera === "asking")}
      disabled={isOff}
      compact={!isMain}
      className="grow"
      onPress={() => void task.run()}
    />
  );
}

/** Keeps its size when its button goes, so that a neighbour neither moves nor misses a press. */
function Slot({ action, shoot, isMain }: SlotProps) {
  return (
    <Concealed
      when={isShutterNear(shoot) && !(action && WAYS_OUT.includes(action.name))}
      className={`flex-1 ${isMain ? "min-h-[52px]" : "min-h-touch"}`}
    >
      {action && (
        <ActionButton key={action.name} {...{ action, shoot, isMain }} />
      )}
    </Concealed>
  );
}

function LiveButton({ shoot, controls }: ShootParts) {
  const choice = useLiveChoice(controls);
  if (!choice) return null;
  const [box, tone] = isShutterNear(shoot)
    ? (["border-fieldLine", "inkSoft"] as const)
    : (["border-transparent bg-white/20", "white"] as const);
  return (
    <Touchable
      key={choice.label}
      onPress={() => choice.onPress()}
      className={`min-h-[52px] w-24 max-w-[40%] items-center justify-center rounded-control border ${box}`}
    >
      <Icon name={choice.icon} size={20} tone={tone} />
      <AppText variant="caption" weight="semibold" tone={tone} center>
        {choice.label}
      </AppText>
    </Touchable>
  );
}

/** Pinned to the bottom: the main step and who sees me, and above them my choices in a round. */
export default function ShootActions(parts: ShootParts) {
  const { shoot, controls } = parts;
  const { myPart, pace, main } = useShootActions(parts);
  const isIn = isInRound(shoot);
  // With a picture I may sit out. The pace takes the main place when nothing else needs it.
  const above = [...(shoot.picture ? [myPart] : []), ...(main ? [pace] : [])];
  return (
    <View className="gap-2">
      {isIn && above.length > 0 && (
        <PressArea place={above.length}>
          <View className="flex-row gap-2">
            {above.map((action, index) => (
              <Slot key={index} action={action} shoot={shoot} />
            ))}
          </View>
        </PressArea>
      )}
      <View className="flex-row gap-2">
        <Slot isMain action={isIn ? (main ?? pace) : main} shoot={shoot} />
        {!(isIn && controls.showLive) && <LiveButton {...parts} />}
      </View>
    </View>
  );
}
