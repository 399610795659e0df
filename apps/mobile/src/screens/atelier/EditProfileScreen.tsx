import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ConfirmDialog from "../../components/ConfirmDialog";
import ProfileFields from "../../components/Profile/ProfileFields";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import { useProfileForm } from "../../hooks/account/useProfileForm";
import type { RootScreenProps } from "../../navigation/types";
import { showSuccess } from "../../utils/toast";

export default function EditProfileScreen({
  navigation,
}: RootScreenProps<"EditProfile">) {
  const { fields, busy, isSaved, isUnsaved } = useProfileForm();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  // Only the person's own Back is questioned: a booth that fills must not wait for an answer.
  // A save that is under way can't be discarded, so Back waits for it.
  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    if (!["GO_BACK", "POP"].includes(action.type)) navigation.dispatch(action);
    else if (!busy) setHeldBack(action);
  });
  useEffect(() => {
    if (!isSaved) return;
    showSuccess("Profile saved.");
    navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={
        <PushedHeader
          title="Edit profile"
          backIcon="close"
          backLabel="Close"
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save"
          variant="dark"
          busy={busy}
          onPress={fields.onSubmit}
        />
      }
    >
      <Card>
        <ProfileFields {...fields} />
      </Card>
      <ConfirmDialog
        visible={heldBack !== null}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => heldBack && navigation.dispatch(heldBack)}
        onCancel={() => setHeldBack(null)}
      />
    </Screen>
  );
}
