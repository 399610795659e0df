import { Pressable, type PressableProps } from "react-native";
import { errorsOutdated } from "../utils/toast";
import { useSettling } from "./PressArea";
import { useAriaDisabled } from "./useAriaDisabled";

interface TouchableProps extends PressableProps {
  /** A second press at once is meant, or is harmless. */
  repeatable?: boolean;
}

/**
 * Anything that can be tapped. It dims while pressed. While it is `aria-busy` or settling it ignores
 * presses and says so, but keeps its look and the keyboard's focus.
 */
export default function Touchable({
  className = "",
  repeatable = false,
  onPress,
  ...props
}: TouchableProps) {
  const { isSettling, unsettle } = useSettling();
  const isIgnoring = Boolean(
    props.disabled || props["aria-busy"] || isSettling,
  );
  return (
    <Pressable
      role="button"
      {...props}
      // On a phone, `false` would overrule `aria-disabled`.
      disabled={props.disabled || undefined}
      {...useAriaDisabled(isIgnoring)}
      onPress={(event) => {
        if (isIgnoring) return;
        if (!repeatable) unsettle();
        errorsOutdated.emit();
        onPress?.(event);
      }}
      className={`active:opacity-70 ${className}`}
    />
  );
}
