import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";

interface NoticeProps {
  message: string;
  action?: { label: string; onPress: () => void; busy: boolean } | null;
  onDismiss: () => void;
  className?: string;
}

/** News that stays until it is dismissed, and what can be done about it. */
export default function Notice({
  message,
  action,
  onDismiss,
  className = "",
}: NoticeProps) {
  // A browser speaks an alert by itself.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View
      role="alert"
      className={`rounded-control border border-info/30 bg-infoTint ${className}`}
    >
      <View className="flex-row gap-2 pl-3">
        <View className="py-3">
          <Icon name="information-circle-outline" size={20} tone="info" />
        </View>
        <AppText variant="small" weight="medium" className="flex-1 py-3">
          {message}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss"
          tone="muted"
          onPress={onDismiss}
        />
      </View>
      {action && (
        <Button {...action} variant="dark" compact className="mx-3 mb-3" />
      )}
    </View>
  );
}
