import type { StripFormat } from "@booth/protocol";
import { useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH } from "../../config/tokens";
import type { StripContent } from "../../types/strip";
import { FORMAT_LABELS } from "../../utils/words/stripWords";
import AppText from "../AppText";
import StripCanvas from "./StripCanvas";

/** The page's gutters, the card's padding and the gap between the two. */
const MARGINS = 5 * 16;
const PRINT_SHARE = 0.3;
/** On a short screen the pictures shrink, so that both choices stay in view below them. */
const ROOM_PER_HEIGHT = 0.38;
const MIN_ROOM = 240;

/** The cover and the print side by side. They are sized without measuring, to be in the first frame. */
export default function StripPreviews({ content }: { content: StripContent }) {
  const window = useWindowDimensions();
  const room = Math.round(
    Math.min(
      Math.min(window.width, COLUMN_WIDTH) - MARGINS,
      Math.max(MIN_ROOM, window.height * ROOM_PER_HEIGHT),
    ),
  );
  const printWidth = Math.round(room * PRINT_SHARE);

  const preview = (format: StripFormat, width: number) => (
    <View className="items-center gap-2" style={{ width }}>
      <View className="grow justify-center">
        <View
          accessible
          role="img"
          aria-label={FORMAT_LABELS[format]}
          className="bg-surface shadow-card"
        >
          <StripCanvas format={format} content={content} width={width} />
        </View>
      </View>
      <AppText aria-hidden variant="caption" tone="inkSoft" center>
        {FORMAT_LABELS[format]}
      </AppText>
    </View>
  );
  return (
    // Grey, so that white paper has an edge.
    <View className="flex-row justify-center gap-4 rounded-card bg-line py-4">
      {preview("cover", room - printWidth)}
      {preview("print", printWidth)}
    </View>
  );
}
