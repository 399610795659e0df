import { PASSWORD_MIN } from "@booth/protocol";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import FormField, { type FormFieldProps } from "../FormField";
import TextLink from "./TextLink";

interface PasswordFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  /** Tells the person the rule, and their password manager to suggest one. */
  isNew: boolean;
}

/** Its children sit opposite "Show password". */
export default function PasswordField<Values extends FieldValues>({
  isNew,
  children,
  ...props
}: PasswordFieldProps<Values>) {
  const [isShown, setIsShown] = useState(false);
  return (
    <View className="-mb-3">
      <FormField
        secureTextEntry={!isShown}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        hint={isNew ? `At least ${PASSWORD_MIN} characters.` : undefined}
        {...props}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextLink
          label={isShown ? "Hide password" : "Show password"}
          onPress={() => setIsShown(!isShown)}
        />
        {children}
      </View>
    </View>
  );
}
