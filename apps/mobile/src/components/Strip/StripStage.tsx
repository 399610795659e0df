import { pathOfPicture, type ExportFormat, type Strip } from "@booth/protocol";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH, TOUCH_TARGET } from "../../config/tokens";
import { fitPicture } from "../../utils/fitPicture";
import { FORMAT_LABELS } from "../../utils/words/stripWords";
import AppText from "../AppText";
import { useMediaUri } from "../MediaContext";
import Icon from "../Icon";
import Picture from "../Picture";
import Touchable from "../Touchable";
import Segments from "./Segments";
import StripViewer from "./StripViewer";

const FORMATS = (["print", "cover", "sheet", "story"] as const).map(
  (value) => ({
    value,
    label: FORMAT_LABELS[value],
  }),
);
const MARGIN = 12;

interface StripStageProps {
  strip: Strip;
  format: ExportFormat;
  /** Of the black ground. */
  height: number;
  onChooseFormat: (format: ExportFormat) => void;
}

/** The whole picture on black, from edge to edge, and the choice of what Share and Save send. */
export default function StripStage({
  strip,
  format,
  height,
  onChooseFormat,
}: StripStageProps) {
  const [isEnlarged, setEnlarged] = useState(false);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const size = fitPicture(format, {
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN,
  });
  const path = pathOfPicture(strip, format);
  // Offline, a strip that was never opened has only its thumbnail on the device.
  const { failed } = useMediaUri(path);
  return (
    <View className="gap-3">
      <View className="-mx-4 bg-black" style={{ height }}>
        {failed ? (
          <View className="flex-1 items-center justify-center gap-3 p-3">
            <Picture
              path={strip.thumbnail}
              label={FORMAT_LABELS.cover}
              fit="contain"
              className="size-60 shrink"
            />
            <AppText variant="small" tone="white" center>
              The full picture didn&apos;t load. This is a preview.
            </AppText>
          </View>
        ) : (
          <Touchable
            aria-label="Enlarge"
            onPress={() => setEnlarged(true)}
            className="flex-1 items-center justify-center"
          >
            <Picture path={path} label={FORMAT_LABELS[format]} style={size} />
            {width - size.width > 2 * TOUCH_TARGET && (
              <View className="absolute bottom-3 right-3">
                <Icon name="expand-outline" size={20} tone="white" />
              </View>
            )}
          </Touchable>
        )}
      </View>
      <Segments
        label="Picture"
        options={FORMATS}
        chosen={format}
        onChoose={onChooseFormat}
        wide
      />
      {isEnlarged && (
        <StripViewer
          path={path}
          format={format}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}
