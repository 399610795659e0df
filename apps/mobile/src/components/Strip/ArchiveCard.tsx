import type { Strip } from "@booth/protocol";
import { View } from "react-native";
import { shootDay } from "../../utils/words/shootDay";
import { namesOf } from "../../utils/words/stripWords";
import AppText from "../AppText";
import Picture from "../Picture";
import Touchable from "../Touchable";

interface ArchiveCardProps {
  strip: Strip;
  wide: boolean;
  onPress: () => void;
}

export default function ArchiveCard({
  strip,
  wide,
  onPress,
}: ArchiveCardProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="rounded-photo bg-surface shadow-card"
    >
      <Picture
        path={strip.thumbnail}
        className="aspect-square rounded-t-photo"
      />
      <View className={wide ? "p-4" : "p-3"}>
        <AppText
          variant={wide ? "body" : "small"}
          weight="semibold"
          numberOfLines={1}
        >
          {namesOf(strip.members)}
        </AppText>
        <AppText variant={wide ? "small" : "caption"} tone="muted">
          {shootDay(strip.shotOn)}
        </AppText>
      </View>
    </Touchable>
  );
}
