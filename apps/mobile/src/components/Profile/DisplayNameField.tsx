import {
  DISPLAY_NAME_MAX,
  displayNameLength,
  type ProfileForm,
} from "@booth/protocol";
import { useWatch, type Control } from "react-hook-form";
import FormField from "../FormField";

interface DisplayNameFieldProps {
  control: Control<ProfileForm>;
  onSubmit: () => void;
}

export default function DisplayNameField({
  control,
  onSubmit,
}: DisplayNameFieldProps) {
  const typed = useWatch({ control, name: "displayName" });
  return (
    <FormField
      control={control}
      name="displayName"
      label="Display name"
      hint="Others see it in booths and beside your strips."
      counter={`${displayNameLength(typed)}/${DISPLAY_NAME_MAX}`}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
