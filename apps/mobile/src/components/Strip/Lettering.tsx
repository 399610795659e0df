import type { Rect } from "@booth/protocol";
import { useState } from "react";
import { Text, View } from "react-native";
import { TYPEFACES } from "../../config/typefaces";
import { placeAt } from "./placeAt";

/** A booth signs a print that has no title. */
const WORDMARK = "shared photo booth";
// In the layout's pixels. The title's line is tall enough for Thai's and Arabic's marks.
const TITLE = { size: 52, wordmarkSize: 42, line: 80 };
const DATE = { size: 25, line: 32, tracking: 5 };
/** Wider than any title, so that none is wrapped or cut short before it is measured. */
const UNBOUNDED = 20_000;

interface LetteringProps {
  title?: string | null;
  shotOn: string;
  ink: string;
  place: Rect;
  scale: number;
}

/** The foot of a print: one line of title, shrunk to fit, above the date. */
export default function Lettering({
  title,
  shotOn,
  ink,
  place,
  scale,
}: LetteringProps) {
  const [titleWidth, setTitleWidth] = useState(0);
  const fit = Math.min(1, (place.width * scale) / titleWidth);
  return (
    <View
      className="items-center overflow-hidden"
      style={placeAt(place, scale)}
    >
      <View className="items-center" style={{ width: UNBOUNDED * scale }}>
        <Text
          allowFontScaling={false}
          // Two more, since a browser rounds the width and a letter may overhang it.
          onLayout={({ nativeEvent }) =>
            setTitleWidth(nativeEvent.layout.width + 2)
          }
          // No letter spacing: a browser's capture would then draw Arabic's letters unjoined.
          style={[
            TYPEFACES.bold,
            {
              color: ink,
              fontSize: (title ? TITLE.size : TITLE.wordmarkSize) * scale,
              lineHeight: TITLE.line * scale,
              transform: [{ scale: fit }],
            },
          ]}
        >
          {title || WORDMARK}
        </Text>
      </View>
      <Text
        allowFontScaling={false}
        style={[
          TYPEFACES.medium,
          {
            color: ink,
            fontSize: DATE.size * scale,
            lineHeight: DATE.line * scale,
            letterSpacing: DATE.tracking * scale,
          },
        ]}
      >
        {shotOn.replaceAll("-", ".")}
      </Text>
    </View>
  );
}
