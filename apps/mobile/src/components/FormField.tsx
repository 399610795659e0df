import type { ComponentProps } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import TextField from "./TextField";

export interface FormFieldProps<
  Values extends FieldValues,
> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` whose value and error belong to a form. */
export default function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
