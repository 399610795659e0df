import { Visibility } from "@booth/protocol";
import type { VisibilityWords } from "../../utils/words/visibilityWords";
import ChoiceGroup from "../ChoiceGroup";
import ChoiceRow from "../ChoiceRow";

interface VisibilityChoiceProps {
  words: VisibilityWords;
  visibility: Visibility;
  onChoose: (visibility: Visibility) => void;
  /** The server has yet to take the choice. */
  pending?: boolean;
  disabled?: boolean;
}

export default function VisibilityChoice({
  words,
  visibility,
  onChoose,
  pending,
  disabled,
}: VisibilityChoiceProps) {
  return (
    <ChoiceGroup label="Who can see this strip" className="gap-2">
      {Visibility.options.map((option) => (
        <ChoiceRow
          key={option}
          label={words[option].label}
          description={words[option].meaning}
          icon={words[option].icon}
          selected={visibility === option}
          pending={pending && visibility === option}
          onSelect={() => onChoose(option)}
          disabled={disabled}
        />
      ))}
    </ChoiceGroup>
  );
}
