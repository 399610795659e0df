import { useId, useState, type Ref } from "react";
import {
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from "react-native";
import { COLORS, TYPE } from "../config/tokens";
import { TYPEFACES } from "../config/typefaces";
import AppText from "./AppText";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Such as "3/24". */
  counter?: string;
  ref?: Ref<TextInputInstance>;
}

export default function TextField({
  label,
  error,
  hint,
  counter,
  onFocus,
  onBlur,
  className = "",
  ...props
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const restingEdge = focused ? "border-ink" : "border-fieldLine";
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row items-baseline justify-between gap-3">
        <AppText aria-hidden variant="small" weight="semibold">
          {label}
        </AppText>
        {counter ? (
          <AppText variant="caption" tone="muted">
            {counter}
          </AppText>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        placeholderTextColor={COLORS.hint}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-14 rounded-control border bg-surface px-4 py-3 text-ink ${error ? "border-danger" : restingEdge}`}
        style={[TYPEFACES.regular, { fontSize: TYPE.body.fontSize }]}
      />
      {note ? (
        <AppText
          key={error}
          id={noteId}
          role={error ? "alert" : undefined}
          aria-live={error ? "assertive" : undefined}
          variant="caption"
          tone={error ? "danger" : "muted"}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
