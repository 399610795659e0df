import { PRINT, type ScreenStrip } from "@booth/protocol";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import {
  useScreenPicture,
  type ScreenPictures,
} from "../../../hooks/party/useScreenPicture";
import ScreenText from "./ScreenText";

const ASPECT = PRINT.width / PRINT.height;

function Print({ pictures, path }: { pictures: ScreenPictures; path: string }) {
  const uri = useScreenPicture(pictures, path);
  if (!uri) return null;
  return (
    // The edge keeps a dark frame apart from the page.
    <View className="flex-1 border border-white/30 web:motion-safe:animate-drop">
      <Image
        source={{ uri }}
        aria-label="Print strip"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface ScreenWallProps {
  strips: ScreenStrip[];
  pictures: ScreenPictures;
  /** In the first place that has no strip. */
  hint: string;
  scale: number;
}

/** As many of the newest prints as fit side by side. A new one drops in, and pushes the rest along. */
export default function ScreenWall({
  strips,
  pictures,
  hint,
  scale,
}: ScreenWallProps) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const gap = 24 * scale;
  const count = Math.ceil((room.width + gap) / (room.height * ASPECT + gap));
  const width = (room.width + gap) / count - gap;
  const height = width / ASPECT;
  const placeAt = (index: number) => ({
    width,
    height,
    top: (room.height - height) / 2,
    transform: [{ translateX: index * (width + gap) }],
  });
  const emptyPlaces = [...Array(count).keys()].slice(strips.length);
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      className="flex-1 overflow-hidden"
    >
      {emptyPlaces.map((index) => (
        <View
          key={index}
          className="absolute justify-center rounded-card border-2 border-dashed border-white/20 p-2"
          style={placeAt(index)}
        >
          {index === strips.length && (
            <ScreenText size={width / 9} tone="line">
              {hint}
            </ScreenText>
          )}
        </View>
      ))}
      {/* One more than fits, so that the oldest is seen to slide out. */}
      {strips.slice(0, count + 1).map(({ id, print }, index) => (
        <View
          key={id}
          className="absolute web:motion-safe:transition-transform web:motion-safe:duration-500"
          style={placeAt(index)}
        >
          <Print pictures={pictures} path={print} />
        </View>
      ))}
    </View>
  );
}
