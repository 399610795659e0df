import type { Addition } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import ChoiceGroup from "../ChoiceGroup";
import Icon from "../Icon";
import Radio from "../Radio";
import AdditionPreview from "../Strip/AdditionPreview";

const LABEL = "Frame style";

interface FramePickerProps {
  frames: readonly Addition[];
  chosenId: string;
  onChoose: (id: string) => void;
}

export default function FramePicker({
  frames,
  chosenId,
  onChoose,
}: FramePickerProps) {
  return (
    <View className="gap-2">
      <AppText aria-hidden variant="small" weight="semibold">
        {LABEL}
      </AppText>
      <ChoiceGroup label={LABEL} className="flex-row flex-wrap gap-2">
        {frames.map(({ id, name }) => {
          const isChosen = id === chosenId;
          return (
            <Radio
              key={id}
              label={name}
              selected={isChosen}
              onSelect={() => onChoose(id)}
              className={`grow basis-1/4 items-center gap-1.5 rounded-control border-2 px-1 pb-1.5 pt-2.5 ${isChosen ? "border-ink bg-page" : "border-line bg-surface"}`}
            >
              <AdditionPreview id={id} size={90} />
              <AppText
                variant="caption"
                weight={isChosen ? "semibold" : "medium"}
              >
                {name}
              </AppText>
              {isChosen && (
                <View className="absolute right-1 top-1">
                  <Icon name="checkmark-circle" size={20} />
                </View>
              )}
            </Radio>
          );
        })}
      </ChoiceGroup>
    </View>
  );
}
