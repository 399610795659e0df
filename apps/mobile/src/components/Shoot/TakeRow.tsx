import { ScrollView, View } from "react-native";
import type { ShownPicture } from "../../types/shoot";
import ChoiceGroup from "../ChoiceGroup";
import Icon from "../Icon";
import Radio from "../Radio";
import CutThumbnail from "./CutThumbnail";

interface TakeRowProps {
  takes: ShownPicture[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

/** My pictures so far, oldest first. */
export default function TakeRow({ takes, chosenId, onChoose }: TakeRowProps) {
  return (
    <View>
      <ScrollView horizontal contentContainerClassName="grow justify-center">
        <ChoiceGroup label="My takes" className="flex-row gap-1">
          {takes.map(({ id, uri, focus }, index) => (
            <Radio
              key={id}
              label={`Take ${index + 1}`}
              selected={id === chosenId}
              onSelect={() => onChoose(id)}
              className={`size-12 rounded-control border-2 p-0.5 ${id === chosenId ? "border-white" : "border-transparent"}`}
            >
              <View className="flex-1 items-end justify-end overflow-hidden rounded">
                <CutThumbnail uri={uri} focus={focus} />
                {id === chosenId && (
                  <View className="size-4 items-center justify-center rounded-tl bg-white">
                    <Icon name="checkmark" size={12} />
                  </View>
                )}
              </View>
            </Radio>
          ))}
        </ChoiceGroup>
      </ScrollView>
    </View>
  );
}
