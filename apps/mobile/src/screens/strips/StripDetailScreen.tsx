import { isRefusal } from "@booth/protocol";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import StripReveal from "../../components/Strip/StripReveal";
import { useReveal } from "../../hooks/strips/useReveal";
import { useStrip } from "../../hooks/strips/useStrip";
import { useStripAfterExpiry } from "../../hooks/strips/useWantedStrip";
import { useWayBack } from "../../hooks/useWayBack";
import type { RootScreenProps } from "../../navigation/types";
import AccountNeeded from "../AccountNeeded";
import StripView from "./StripView";

export default function StripDetailScreen({
  route,
}: RootScreenProps<"StripDetail">) {
  const { strip, error, isGone, refresh } = useStrip(route.params.stripId);
  const handleBack = useWayBack();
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
    if (isRefusal(error, "account_needed"))
      return <AccountNeeded place="This strip" />;
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <Skeleton count={2} height={240} />
    );
  }
  return (
    <>
      {strip ? (
        <StripView
          key={strip.id}
          strip={strip}
          error={error}
          onRetry={refresh}
          onBack={handleBack}
        />
      ) : (
        <Screen header={<PushedHeader title="Strip" onBack={handleBack} />}>
          {placeholder()}
        </Screen>
      )}
      {reveal.isOn && <StripReveal strip={strip} onEnd={reveal.end} />}
    </>
  );
}
