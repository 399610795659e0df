import type { ProfileForm } from "@booth/protocol";
import { useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import Banner from "../Banner";
import NameField from "./NameField";
import PortraitPicker from "./PortraitPicker";
import WebcamSheet, { type WebcamSheetProps } from "./WebcamSheet";

interface ProfileFieldsProps {
  control: Control<ProfileForm>;
  portrait: string | null;
  pickedUri: string | null;
  isPortraitBusy: boolean;
  isSaving: boolean;
  failure: string | undefined;
  webcam: WebcamSheetProps | null;
  onPortrait: (from: "camera" | "library" | null) => Promise<void>;
  onSubmit: () => void;
}

/** The form of Profile setup and Edit profile. */
export default function ProfileFields({
  control,
  portrait,
  pickedUri,
  isPortraitBusy,
  isSaving,
  failure,
  webcam,
  onPortrait,
  onSubmit,
}: ProfileFieldsProps) {
  const displayName = useWatch({ control, name: "displayName" });
  return (
    <View className="gap-5">
      <PortraitPicker
        person={{ displayName, portrait }}
        pickedUri={pickedUri}
        busy={isPortraitBusy}
        disabled={isSaving}
        onChoose={onPortrait}
      />
      {webcam && <WebcamSheet {...webcam} />}
      <NameField control={control} readOnly={isSaving} onSubmit={onSubmit} />
      {failure && <Banner tone="danger" message={failure} />}
    </View>
  );
}
