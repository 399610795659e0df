import type { PropsWithChildren } from "react";
import Touchable from "./Touchable";

export interface RadioProps {
  label: string;
  selected: boolean;
  onSelect: () => void;
  disabled?: boolean;
  className?: string;
}

const STEPS: Record<string, number> = {
  " ": 0,
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** Gives a browser's radios the keys that its own have: Space chooses, and arrows move the choice. */
function handleKeyDown(event: KeyboardEvent) {
  const step = STEPS[event.key];
  if (step === undefined) return;
  event.preventDefault();
  const radio = event.currentTarget as HTMLElement;
  const radios = Array.from(
    radio
      .closest("[role=radiogroup]")
      ?.querySelectorAll<HTMLElement>(
        "[role=radio]:not([aria-disabled=true])",
      ) ?? [radio],
  );
  const next = radios.at((radios.indexOf(radio) + step) % radios.length);
  next?.focus();
  next?.click();
}

/** A choice with no look of its own. */
export default function Radio({
  label,
  selected,
  onSelect,
  ...props
}: PropsWithChildren<RadioProps>) {
  return (
    <Touchable
      {...props}
      role="radio"
      repeatable
      aria-label={label}
      aria-checked={selected}
      onPress={() => onSelect()}
      onKeyDown={handleKeyDown}
    />
  );
}
