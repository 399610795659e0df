import { COVER, STRIP_LAYOUTS } from "@booth/protocol";
import { View } from "react-native";
import type { RenderViews, StripContent } from "../../types/strip";
import StripCanvas from "./StripCanvas";

/** Both pictures at full size, beside the screen. The server adds the cuts and the stickers. */
export default function StripRenderer({
  content,
  views,
}: {
  content: StripContent;
  views: RenderViews;
}) {
  return (
    <View
      className="absolute bottom-0 items-start web:forced-color-adjust-none"
      style={{ left: -2 * COVER.width }}
    >
      {(["cover", "print"] as const).map((format) => (
        <StripCanvas
          key={format}
          ref={views[format]}
          format={format}
          content={{ ...content, seats: [], stickers: [] }}
          width={views.widthOf(STRIP_LAYOUTS[format])}
        />
      ))}
    </View>
  );
}
