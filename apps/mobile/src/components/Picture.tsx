import { Image } from "expo-image";
import { StyleSheet, View, type ViewProps } from "react-native";
import Icon from "./Icon";
import { useMediaUri } from "./MediaContext";

interface PictureProps extends Pick<ViewProps, "className" | "style"> {
  /** A path on the server. */
  path: string;
  /** Leave it out where the picture only decorates its words. */
  label?: string;
  fit?: "cover" | "contain";
}

/** A picture from the server. Its size comes from `className` or `style`. */
export default function Picture({
  path,
  label,
  fit = "cover",
  className = "",
  style,
}: PictureProps) {
  const { uri, failed } = useMediaUri(path);
  return (
    <View
      className={`items-center justify-center overflow-hidden ${uri ? "" : "bg-line/70"} ${className}`}
      style={style}
    >
      {uri && (
        <Image
          source={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ""}
          contentFit={fit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {failed && (
        <View accessible role="img" aria-label="This picture didn't load">
          <Icon name="image-outline" tone="hint" />
        </View>
      )}
    </View>
  );
}
