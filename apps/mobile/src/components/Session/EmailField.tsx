import type { FieldValues } from "react-hook-form";
import FormField, { type FormFieldProps } from "../FormField";

export default function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, "label">,
) {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
