import { View } from "react-native";
import AppText from "./AppText";

interface PanelTitleProps {
  title: string;
  message?: string;
}

/** The centred heading and muted line of a sheet, a dialog or an empty state. */
export default function PanelTitle({ title, message }: PanelTitleProps) {
  return (
    <View className="gap-1 self-stretch">
      <AppText role="heading" aria-level={2} variant="heading" center>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" tone="muted" center>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
