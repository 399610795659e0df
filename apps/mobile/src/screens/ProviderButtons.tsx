import type { Provider } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../components/AppText";
import Button from "../components/Button";
import { isRefusedHere } from "../hooks/account/useHandover";
import ContinueInBrowser from "./booth/ContinueInBrowser";

interface ProviderButtonsProps {
  providers: Provider[];
  busyId: string | null;
  onChoose: (providerId: string) => void;
}

/** Above the fields, so that a small screen shows them without scrolling. */
export default function ProviderButtons({
  providers,
  busyId,
  onChoose,
}: ProviderButtonsProps) {
  if (providers.length === 0) return null;
  const refused = providers.find(isRefusedHere);
  return (
    <View className="gap-3">
      {providers
        .filter((provider) => !isRefusedHere(provider))
        .map(({ id, label }) => (
          <Button
            key={id}
            label={`Continue with ${label}`}
            variant="outline"
            busy={busyId === id}
            onPress={() => onChoose(id)}
          />
        ))}
      {refused && (
        <AppText variant="small" tone="muted" center>
          {`${refused.label} doesn't sign anyone in from inside a chat app.`}
        </AppText>
      )}
      <ContinueInBrowser purpose="signIn" />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <AppText variant="small" tone="muted">
          or
        </AppText>
        <View className="h-px flex-1 bg-line" />
      </View>
    </View>
  );
}
