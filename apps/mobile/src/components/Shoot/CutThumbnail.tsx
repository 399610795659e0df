import type { Focus } from "@booth/protocol";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { COLORS } from "../../config/tokens";
import Toned from "../Look/Toned";

interface CutThumbnailProps {
  uri: string | undefined;
  focus: Focus;
  label?: string;
}

/** Fills its parent with a picture, cropped where the strip crops it. */
export default function CutThumbnail({ uri, focus, label }: CutThumbnailProps) {
  if (!uri) return null;
  return (
    <Toned>
      <Image
        source={uri}
        accessible={Boolean(label)}
        accessibilityLabel={label ?? ""}
        contentFit="cover"
        contentPosition={{
          left: `${focus.x * 100}%`,
          top: `${focus.y * 100}%`,
        }}
        cachePolicy="memory"
        style={[StyleSheet.absoluteFill, { backgroundColor: COLORS.white }]}
      />
    </Toned>
  );
}
