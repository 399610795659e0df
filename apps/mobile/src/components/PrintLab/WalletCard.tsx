import type { PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";

interface WalletCardProps extends PropsWithChildren {
  /** Undefined until it is known. */
  emulsion: number | undefined;
}

export default function WalletCard({ emulsion, children }: WalletCardProps) {
  return (
    <Card className="gap-4">
      <View
        accessible
        role="group"
        aria-label={`Balance: ${emulsion ?? "unknown"} Emulsion`}
        className="flex-row items-center gap-4"
      >
        <View className="size-12 items-center justify-center rounded-full bg-accentTint">
          <Icon name="water" tone="accentBright" />
        </View>
        <View className="flex-1">
          <AppText variant="small" tone="muted">
            Emulsion
          </AppText>
          <AppText variant="display">
            {emulsion?.toLocaleString() ?? "–"}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
