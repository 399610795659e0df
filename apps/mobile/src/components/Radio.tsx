import type { PropsWithChildren } from "react";
import Touchable from "./Touchable";

export interface RadioProps {
  label: string;
  selected: boolean;
  onSelect: () => void;
  disabled?: boolean;
  className?: string;
}

/** A choice with no look of its own. */
export default function Radio({
  label,
  selected,
  onSelect,
  ...props
}: PropsWithChildren<RadioProps>) {
  // In a browser, Space presses only buttons.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    onSelect();
  }

  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onSelect()}
      onKeyDown={handleKeyDown}
    />
  );
}
