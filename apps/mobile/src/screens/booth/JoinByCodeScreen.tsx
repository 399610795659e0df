import { View } from "react-native";
import Banner from "../../components/Banner";
import CodeField from "../../components/Booth/CodeField";
import Button from "../../components/Button";
import OfflineBanner from "../../components/OfflineBanner";
import PanelTitle from "../../components/PanelTitle";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { useJoinByCode } from "../../hooks/booth/useJoinByCode";
import type { RootScreenProps } from "../../navigation/types";

export default function JoinByCodeScreen({
  navigation,
}: RootScreenProps<"JoinByCode">) {
  const {
    code,
    choices,
    failure,
    hasFreeSeat,
    isOnline,
    canJoin,
    busy,
    enter,
    join,
  } = useJoinByCode();
  return (
    <Screen
      background="surface"
      header={
        <PushedHeader title="Join by code" onBack={() => navigation.goBack()} />
      }
    >
      {!isOnline && <OfflineBanner />}
      <View className="py-2">
        <PanelTitle
          title="Take your seat"
          message="Type your friend's six characters, or paste their link or their whole message."
        />
      </View>
      <CodeField
        code={code}
        choices={choices}
        failure={failure}
        onChangeText={enter}
        onSubmit={join}
      />
      {hasFreeSeat && <Banner tone="success" message="A seat is free now." />}
      <Button label="Join" busy={busy} disabled={!canJoin} onPress={join} />
    </Screen>
  );
}
