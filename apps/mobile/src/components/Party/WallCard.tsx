import type { Strip } from "@booth/protocol";
import { View } from "react-native";
import { namesOf } from "../../utils/words/stripWords";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Picture from "../Picture";
import Touchable from "../Touchable";

interface WallCardProps {
  strip: Strip;
  onPress: () => void;
  onHide: () => void;
}

/** Hide lies under the picture, where it covers nobody's face. */
export default function WallCard({ strip, onPress, onHide }: WallCardProps) {
  const names = namesOf(strip.members);
  return (
    <View className="rounded-photo bg-surface shadow-card">
      <Touchable
        aria-label={`Strip of ${names}`}
        onPress={() => onPress()}
        className="rounded-t-photo"
      >
        <Picture
          path={strip.thumbnail}
          className="aspect-square rounded-t-photo"
        />
      </Touchable>
      <View className="flex-row items-center pl-3">
        <AppText
          aria-hidden
          variant="caption"
          numberOfLines={2}
          className="flex-1"
        >
          {names}
        </AppText>
        <IconButton
          icon="eye-off-outline"
          label={`Hide the strip of ${names}`}
          tone="muted"
          onPress={onHide}
        />
      </View>
    </View>
  );
}
