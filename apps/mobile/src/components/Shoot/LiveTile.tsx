import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { LiveTileProps } from "../../types/live";

const uriOf = (jpeg: Uint8Array) =>
  `data:image/jpeg;base64,${btoa(String.fromCharCode(...jpeg))}`;

/** One mounted picture, which takes the next frame only once it has loaded the last. */
export default function LiveTile({ name, tile }: LiveTileProps) {
  const [shown, setShown] = useState({ jpeg: tile.jpeg, isLoading: true });
  const isNew = uriOf(shown.jpeg) !== uriOf(tile.jpeg);
  if (!shown.isLoading && isNew) setShown({ jpeg: tile.jpeg, isLoading: true });
  const handleEnd = () => setShown(({ jpeg }) => ({ jpeg, isLoading: false }));

  return (
    <Image
      source={{ uri: uriOf(shown.jpeg) }}
      cachePolicy="none"
      onLoad={handleEnd}
      onError={handleEnd}
      accessible
      role="img"
      aria-label={`${name}, live`}
      style={[StyleSheet.absoluteFill, { opacity: tile.isStale ? 0.5 : 1 }]}
    />
  );
}
