import { CODE_LENGTH } from "@booth/protocol";
import { useId, useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { COLORS } from "../../config/tokens";
import AppText from "../AppText";
import Banner from "../Banner";
import Button from "../Button";

const LABEL = "Invite code";

// Unseen, but not fully clear, or iOS would pass it no touches. Its letters take no room, so a
// tap anywhere puts the caret at the end. Under 16 points, Safari would zoom the page.
const UNSEEN = {
  opacity: 0.02,
  color: COLORS.surface,
  fontSize: 16,
  letterSpacing: -16,
};

interface CodeFieldProps {
  code: string;
  /** Offered as buttons, when a pasted message could hold several codes. */
  choices?: string[];
  autoFocus?: boolean;
  failure: string | null;
  /** The field's whole text, which may be a pasted message. */
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One real input drawn as six boxes, so that pasting and screen readers work as in any field. */
export default function CodeField({
  code,
  choices,
  autoFocus = true,
  failure,
  onChangeText,
  onSubmit,
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A keyboard whose unfinished word is changed under it types the whole word again.
  const [composing, setComposing] = useState<string | null>(null);
  const failureId = useId();
  const characters = [...code];
  const caret = isFocused ? characters.length : -1;

  function lookOf(index: number) {
    if (failure) return "border border-danger bg-dangerTint";
    if (index === Math.min(caret, CODE_LENGTH - 1)) {
      return "border-2 border-ink bg-surface";
    }
    return index < characters.length
      ? "border border-ink bg-page"
      : "border border-fieldLine bg-surface";
  }

  return (
    <View className="gap-3">
      <AppText aria-hidden variant="small" weight="semibold" center>
        {LABEL}
      </AppText>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-16 flex-1 items-center justify-center rounded-control ${lookOf(index)}`}
            >
              {index === caret ? (
                <View className="h-6 w-0.5 rounded-full bg-accent" />
              ) : (
                <AppText variant="title" maxFontSizeMultiplier={1.4}>
                  {characters[index]}
                </AppText>
              )}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(failure)}
          aria-describedby={failure ? failureId : undefined}
          value={composing ?? code}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          // Latin letters and digits, whatever language the keyboard was left in.
          keyboardType={
            Platform.OS === "android" ? "visible-password" : "ascii-capable"
          }
          enterKeyHint="go"
          onChange={({ nativeEvent }) =>
            setComposing(
              "isComposing" in nativeEvent && nativeEvent.isComposing
                ? nativeEvent.text
                : null,
            )
          }
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, UNSEEN]}
        />
      </View>
      {failure && (
        <View id={failureId}>
          <Banner tone="danger" message={failure} />
        </View>
      )}
      {choices && (
        <View aria-live="polite" className="gap-2">
          <AppText variant="small" tone="muted" center>
            Which of these is the code?
          </AppText>
          <View className="flex-row flex-wrap justify-center gap-2">
            {choices.map((choice) => (
              <Button
                key={choice}
                label={choice}
                variant="outline"
                compact
                onPress={() => {
                  setComposing(null);
                  onChangeText(choice);
                }}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
