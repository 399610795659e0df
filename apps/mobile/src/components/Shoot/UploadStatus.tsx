import { View } from "react-native";
import type { Upload } from "../../types/takes";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";

interface UploadStatusProps {
  upload: Upload | null;
  isOnline: boolean;
  onRetry: () => void;
}

/** Lies over the cut until the server has it. */
export default function UploadStatus({
  upload,
  isOnline,
  onRetry,
}: UploadStatusProps) {
  if (!upload || upload.phase === "sent") return null;

  if (upload.phase === "failed") {
    return (
      <View className="absolute inset-0 items-center justify-center gap-3 rounded-control bg-black/70 px-6">
        <Icon name="cloud-offline-outline" size={32} tone="white" />
        <AppText role="alert" variant="small" tone="white" center>
          {upload.refusal.message}
        </AppText>
        <Button
          label="Retry"
          icon="refresh"
          variant="soft"
          compact
          disabled={!isOnline}
          onPress={onRetry}
        />
      </View>
    );
  }

  const percent = Math.round(upload.sent * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute top-1/2 -mt-3.5 flex-row items-center gap-2 self-center rounded-sheet bg-black/70 px-3 py-1.5"
    >
      <AppText variant="caption" weight="semibold" tone="white">
        {upload.isRetry ? "Trying again" : "Uploading"}
      </AppText>
      <View className="h-1 w-16 overflow-hidden rounded-full bg-white/30">
        <View className="h-full bg-white" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
