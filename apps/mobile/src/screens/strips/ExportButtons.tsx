import type { Strip, StripFormat } from "@booth/protocol";
import { View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useStripExport } from "../../hooks/strips/useStripExport";
import HoldToSaveSheet from "./HoldToSaveSheet";

interface ExportButtonsProps {
  strip: Strip;
  format: StripFormat;
}

export default function ExportButtons({ strip, format }: ExportButtonsProps) {
  const {
    sharing,
    saving,
    outcome,
    openSettings,
    holdableUri,
    showHoldable,
    hideHoldable,
  } = useStripExport(strip, format);
  return (
    <>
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
          busy={sharing.busy}
          onPress={() => void sharing.run()}
        />
        <Button
          label="Save to library"
          icon="download-outline"
          variant="outline"
          className="grow"
          busy={saving.busy}
          onPress={() => void saving.run()}
        />
      </View>
    </>
  );
}
