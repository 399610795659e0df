import type { Provider } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import Button from "../Button";

interface ProviderButtonsProps {
  providers: Provider[];
  busyId: string | null;
  onChoose: (providerId: string) => void;
}

export default function ProviderButtons({
  providers,
  busyId,
  onChoose,
}: ProviderButtonsProps) {
  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <AppText variant="small" tone="muted">
          or
        </AppText>
        <View className="h-px flex-1 bg-line" />
      </View>
      {providers.map(({ id, label }) => (
        <Button
          key={id}
          label={`Continue with ${label}`}
          variant="outline"
          busy={busyId === id}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}
