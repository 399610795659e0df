import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import type { useParty } from "../../hooks/party/useParty";

type NoPartyViewProps = ReturnType<typeof useParty> & { onBack: () => void };

/** Stands in for a party that is loading, did not load or is gone. */
export default function NoPartyView({
  error,
  isGone,
  refresh,
  onBack,
}: NoPartyViewProps) {
  return (
    <Screen header={<PushedHeader title="Party" onBack={onBack} />}>
      {isGone && (
        <EmptyState
          icon="balloon-outline"
          title="This party isn't here"
          message="It was deleted, or someone else organises it."
          action={{ label: "Go back", onPress: onBack }}
        />
      )}
      {error && !isGone && <ErrorState error={error} onRetry={refresh} />}
      {!error && <Skeleton count={2} height={160} />}
    </Screen>
  );
}
