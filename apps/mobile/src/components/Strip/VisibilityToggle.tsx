import type { Visibility } from "@booth/protocol";
import { View } from "react-native";
import type { VisibilityWords } from "../../utils/words/visibilityWords";
import Icon from "../Icon";
import RowText from "../RowText";
import Touchable from "../Touchable";

/** React Native for the web gives Space only to buttons. */
function handleKeyDown(event: KeyboardEvent) {
  if (event.key !== " ") return;
  event.preventDefault();
  if (!event.repeat) (event.currentTarget as HTMLElement).click();
}

interface VisibilityToggleProps {
  words: VisibilityWords;
  visibility: Visibility;
  onChoose: (visibility: Visibility) => void;
  /** The server has yet to take the choice. */
  pending: boolean;
  disabled: boolean;
}

export default function VisibilityToggle({
  words,
  visibility,
  onChoose,
  pending,
  disabled,
}: VisibilityToggleProps) {
  const isShown = visibility === "shown";
  return (
    <Touchable
      role="switch"
      repeatable
      aria-label={words.shown.label}
      aria-checked={isShown}
      disabled={disabled}
      onPress={() => onChoose(isShown ? "private" : "shown")}
      onKeyDown={handleKeyDown}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 shadow-card"
    >
      <RowText
        weight="medium"
        tone={disabled ? "muted" : "ink"}
        description={pending ? "Saving…" : words[visibility].meaning}
      >
        {words.shown.label}
      </RowText>
      <View
        className={`w-[52px] rounded-full p-0.5 web:forced-color-adjust-none ${isShown ? "items-end bg-accent" : "items-start bg-fieldLine"} ${disabled ? "opacity-50" : ""}`}
      >
        <View className="size-7 items-center justify-center rounded-full bg-white">
          <Icon
            name={words[visibility].icon}
            size={16}
            tone={isShown ? "accent" : "muted"}
          />
        </View>
      </View>
    </Touchable>
  );
}
