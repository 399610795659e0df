import { PACKS, type Receipt } from "@booth/protocol";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Banner from "../Banner";
import Card from "../Card";
import Icon from "../Icon";

interface WalletCardProps extends PropsWithChildren {
  /** Undefined until it is known. */
  emulsion: number | undefined;
  /** Paid for, and not yet in the balance. */
  pending: Receipt[];
}

export default function WalletCard({
  emulsion,
  pending,
  children,
}: WalletCardProps) {
  const awaited = pending.reduce(
    (sum, { packId }) =>
      sum + (PACKS.find(({ id }) => id === packId)?.emulsion ?? 0),
    0,
  );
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
      {awaited > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          message={`${awaited} Emulsion is pending. It is paid for, and is added once the server confirms it.`}
        />
      )}
      {children}
    </Card>
  );
}
