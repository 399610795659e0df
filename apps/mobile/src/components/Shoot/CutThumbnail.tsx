import type { Focus } from "@booth/protocol";
import { Image } from "expo-image";
import { Platform, StyleSheet } from "react-native";
import { COLORS } from "../../config/tokens";
import Toned from "../Look/Toned";

/** Only a phone's take can be transparent. In a browser a ground would blink while a picture loads. */
const GROUND = Platform.OS !== "web" && { backgroundColor: COLORS.white };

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
        style={[StyleSheet.absoluteFill, GROUND]}
      />
    </Toned>
  );
}
