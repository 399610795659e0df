import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import type { LiveTileProps } from "../../types/live";
import { dataUriOf } from "../../utils/dataUriOf";

/** One mounted picture. A new source would cancel the one that is loading, so it waits its turn. */
export default function LiveTile({ name, tile }: LiveTileProps) {
  const newest = useMemo(() => dataUriOf(tile.jpeg), [tile.jpeg]);
  const [shown, setShown] = useState({ uri: newest, isLoading: true });
  if (!shown.isLoading && shown.uri !== newest)
    setShown({ uri: newest, isLoading: true });

  return (
    <Image
      source={{ uri: shown.uri }}
      cachePolicy="none"
      onLoadEnd={() => setShown(({ uri }) => ({ uri, isLoading: false }))}
      accessible
      role="img"
      aria-label={`${name}, live`}
      style={[StyleSheet.absoluteFill, { opacity: tile.isStale ? 0.5 : 1 }]}
    />
  );
}
