import {
  DISPLAY_NAME_MAX,
  displayNameLength,
  type ProfileForm,
} from "@booth/protocol";
import { useWatch, type Control } from "react-hook-form";
import FormField from "../FormField";

interface NameFieldProps {
  control: Control<ProfileForm>;
  readOnly: boolean;
  onSubmit: () => void;
}

export default function NameField({
  control,
  readOnly,
  onSubmit,
}: NameFieldProps) {
  const displayName = useWatch({ control, name: "displayName" });
  return (
    <FormField
      control={control}
      name="displayName"
      label="Display name"
      hint="Others see it in booths and beside your strips."
      counter={`${displayNameLength(displayName)}/${DISPLAY_NAME_MAX}`}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      readOnly={readOnly}
      onSubmitEditing={onSubmit}
    />
  );
}
