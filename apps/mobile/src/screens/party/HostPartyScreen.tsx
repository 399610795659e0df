import { displayNameLength, TITLE_MAX } from "@booth/protocol";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import FramePicker from "../../components/Booth/FramePicker";
import Button from "../../components/Button";
import FormField from "../../components/FormField";
import LookSwatches from "../../components/Look/LookSwatches";
import OfflineBanner from "../../components/OfflineBanner";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { useOwnedAdditions } from "../../hooks/account/useEmulsion";
import { usePartyForm } from "../../hooks/party/usePartyForm";
import { useOnline } from "../../hooks/useOnline";
import type { RootScreenProps } from "../../navigation/types";

export default function HostPartyScreen({
  navigation,
}: RootScreenProps<"HostParty">) {
  const { control, frame, look, failure, busy, submit } = usePartyForm(
    ({ id }) => navigation.replace("Party", { partyId: id }),
  );
  const title = useWatch({ control, name: "title" });
  const frames = useOwnedAdditions("frame");
  const isOnline = useOnline();
  return (
    <Screen
      background="surface"
      header={
        <PushedHeader title="Host a party" onBack={() => navigation.goBack()} />
      }
      footer={
        <>
          {isOnline ? (
            failure && <Banner tone="danger" message={failure} />
          ) : (
            <OfflineBanner />
          )}
          <Button
            label="Start party"
            busy={busy}
            disabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <AppText variant="small" tone="muted">
        Everyone scans one code, gives a name and is seated in fours. Every
        strip gets this title, look and frame.
      </AppText>
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="Mia turns 30"
        counter={`${displayNameLength(title)}/${TITLE_MAX}`}
        enterKeyHint="done"
        readOnly={busy}
      />
      <View className="gap-2">
        <AppText aria-hidden variant="small" weight="semibold">
          Look
        </AppText>
        <LookSwatches
          chosenId={look.value}
          onChoose={look.onChange}
          isOnBlack={false}
          disabled={busy}
        />
      </View>
      <FramePicker
        frames={frames}
        chosenId={frame.value}
        onChoose={frame.onChange}
      />
    </Screen>
  );
}
