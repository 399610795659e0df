import type { ExportFormat } from "@booth/protocol";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitPicture } from "../../utils/fitPicture";
import { FORMAT_LABELS } from "../../utils/words/stripWords";
import IconButton from "../IconButton";
import Overlay from "../Overlay";
import Picture from "../Picture";
import Touchable from "../Touchable";

/** A zoomed picture is at most this many screens high. */
const MAX_ZOOM = 2;

interface StripViewerProps {
  path: string;
  format: ExportFormat;
  onClose: () => void;
}

/** One picture on black, as large as the screen. A tap widens a tall one, to be scrolled. */
export default function StripViewer({
  path,
  format,
  onClose,
}: StripViewerProps) {
  const { width, height: windowHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setZoomed] = useState(false);
  const height = windowHeight - top - bottom;
  const whole = fitPicture(format, { width, height });
  const zoomed = fitPicture(format, { width, height: height * MAX_ZOOM });
  const label = FORMAT_LABELS[format];
  const picture = (
    <Picture path={path} label={label} style={isZoomed ? zoomed : whole} />
  );
  return (
    <Overlay
      visible
      label={label}
      placement="full"
      busy={false}
      onClose={onClose}
    >
      <StatusBar style="light" />
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View
          className="absolute right-2 z-10 rounded-full bg-black/80"
          style={{ top: top + 6 }}
        >
          <IconButton
            icon="close"
            label="Close"
            variant="glass"
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerClassName="grow items-center justify-center">
          {zoomed.width > whole.width ? (
            <Touchable
              aria-label={isZoomed ? "Zoom out" : "Zoom in"}
              onPress={() => setZoomed(!isZoomed)}
            >
              {picture}
            </Touchable>
          ) : (
            picture
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
