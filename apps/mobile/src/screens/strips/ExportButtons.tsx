import type { ExportFormat, Strip } from "@booth/protocol";
import { useWindowDimensions, View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useStripExport } from "../../hooks/strips/useStripExport";
import HoldToSaveSheet from "./HoldToSaveSheet";

/** Below this width, the two fit on one line only when compact. */
const NARROW = 350;

interface ExportButtonsProps {
  strip: Strip;
  format: ExportFormat;
}

export default function ExportButtons({ strip, format }: ExportButtonsProps) {
  const {
    sharing,
    saving,
    outcome,
    readyWay,
    openSettings,
    holdableUri,
    showHoldable,
    hideHoldable,
  } = useStripExport(strip, format);
  const compact = useWindowDimensions().width < NARROW;
  return (
    <>
      {readyWay && (
        <Banner
          tone="info"
          message="Your picture is ready."
          action={
            readyWay === "share"
              ? { label: "Share now", onPress: () => void sharing.run() }
              : { label: "Save now", onPress: () => void saving.run() }
          }
        />
      )}
      {outcome === "denied" && (
        <Banner
          message="Allow Photos to save"
          action={
            openSettings && { label: "Open Settings", onPress: openSettings }
          }
        />
      )}
      {outcome === "requested" && (
        <Banner
          tone="info"
          message="Look for it in your downloads."
          action={{ label: "Not there?", onPress: showHoldable }}
        />
      )}
      {holdableUri && (
        <HoldToSaveSheet uri={holdableUri} onClose={hideHoldable} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Share"
          icon="share-outline"
          className="grow"
          compact={compact}
          busy={sharing.busy}
          onPress={() => void sharing.run()}
        />
        <Button
          label="Save to library"
          icon="download-outline"
          variant="outline"
          className="grow"
          compact={compact}
          busy={saving.busy}
          onPress={() => void saving.run()}
        />
      </View>
    </>
  );
}
