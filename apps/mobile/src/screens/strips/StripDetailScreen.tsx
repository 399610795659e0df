import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import StripReveal from "../../components/Strip/StripReveal";
import { useReveal } from "../../hooks/strips/useReveal";
import { useStrip } from "../../hooks/strips/useStrip";
import { useStripAfterExpiry } from "../../hooks/strips/useWantedStrip";
import type { RootScreenProps } from "../../navigation/types";
import StripView from "./StripView";

export default function StripDetailScreen({
  navigation,
  route,
}: RootScreenProps<"StripDetail">) {
  const { strip, error, isGone, refresh } = useStrip(route.params.stripId);
  const handleBack = () => navigation.popTo("Tabs");
  const reveal = useReveal(route.params.stripId);
  useStripAfterExpiry(route.params.stripId);

  function placeholder() {
    if (isGone) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="This strip isn't here"
          message="It is private now, or it was deleted."
          action={{ label: "Go back", onPress: handleBack }}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <Skeleton count={2} height={240} />
    );
  }
  return (
    <>
      {strip ? (
        <StripView key={strip.id} strip={strip} onBack={handleBack} />
      ) : (
        <Screen header={<PushedHeader title="Strip" onBack={handleBack} />}>
          {placeholder()}
        </Screen>
      )}
      {reveal.isOn && <StripReveal strip={strip} onEnd={reveal.end} />}
    </>
  );
}
