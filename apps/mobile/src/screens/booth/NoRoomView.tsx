import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Spinner from "../../components/Spinner";
import { useIsSeatKnown } from "../../hooks/booth/useBoothRoom";
import ReconnectingBanner from "./ReconnectingBanner";

/** The room's address was opened before the server has answered, or without a seat. */
export default function NoRoomView({ onBack }: { onBack: () => void }) {
  const isKnown = useIsSeatKnown();
  return (
    <Screen header={<PushedHeader title="Booth" onBack={onBack} />}>
      <ReconnectingBanner />
      {isKnown ? (
        <EmptyState
          icon="people-outline"
          title="You're not in a booth"
          message="Open one, or join a friend's with their code."
          action={{ label: "Go back", onPress: onBack }}
        />
      ) : (
        <View className="grow justify-center">
          <Spinner size="large" label="Finding your booth" />
        </View>
      )}
    </Screen>
  );
}
