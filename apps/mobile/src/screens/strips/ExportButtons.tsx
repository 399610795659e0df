import type { Strip, StripFormat } from "@booth/protocol";
import { View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useStripExport } from "../../hooks/strips/useStripExport";

interface ExportButtonsProps {
  strip: Strip;
  format: StripFormat;
}

export default function ExportButtons({ strip, format }: ExportButtonsProps) {
  const { sharing, saving, isSaveDenied, openSettings } = useStripExport(
    strip,
    format,
  );
  return (
    <>
      {isSaveDenied && (
        <Banner
          message="Allow Photos to save"
          action={
            openSettings && { label: "Open Settings", onPress: openSettings }
          }
        />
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
