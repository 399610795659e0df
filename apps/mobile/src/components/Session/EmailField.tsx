import type { FieldValues } from "react-hook-form";
import FormField, { type FormFieldProps } from "../FormField";

/** A password always follows it, so Enter keeps the keyboard up. */
export default function EmailField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
) {
  return (
    <FormField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
