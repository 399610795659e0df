import { STRIP_LAYOUTS, type Strip, type StripFormat } from "@booth/protocol";
import { useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH } from "../../config/tokens";
import { FORMAT_LABELS } from "../../utils/words/stripWords";
import AppText from "../AppText";
import { useMediaUri } from "../MediaContext";
import Picture from "../Picture";
import Segments from "./Segments";

const FORMATS = (["print", "cover"] as const).map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));
const GUTTERS = 32;
const SHARE_OF_HEIGHT = 0.5;

interface StripStageProps {
  strip: Strip;
  format: StripFormat;
  onChooseFormat: (format: StripFormat) => void;
}

/** The whole print or cover, uncropped. */
export default function StripStage({
  strip,
  format,
  onChooseFormat,
}: StripStageProps) {
  const window = useWindowDimensions();
  const height = Math.max(300, window.height * SHARE_OF_HEIGHT);
  const layout = STRIP_LAYOUTS[format];
  const scale = Math.min(
    height / layout.height,
    (Math.min(window.width, COLUMN_WIDTH) - GUTTERS) / layout.width,
  );
  // Offline, a strip that was never opened has only its thumbnail on the device.
  const { failed } = useMediaUri(strip[format]);
  return (
    <View className="gap-4">
      <View className="items-center justify-center" style={{ height }}>
        <View className="bg-surface shadow-float">
          <Picture
            path={failed ? strip.thumbnail : strip[format]}
            label={FORMAT_LABELS[failed ? "cover" : format]}
            style={
              failed
                ? { width: 240, height: 240 }
                : { width: layout.width * scale, height: layout.height * scale }
            }
          />
        </View>
        {failed && (
          <AppText variant="small" tone="muted" center className="mt-3">
            The full picture didn&apos;t load. This is a preview.
          </AppText>
        )}
      </View>
      <Segments
        label="Picture"
        options={FORMATS}
        chosen={format}
        onChoose={onChooseFormat}
      />
    </View>
  );
}
