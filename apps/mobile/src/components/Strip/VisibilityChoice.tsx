import type { Visibility } from "@booth/protocol";
import ChoiceGroup from "../ChoiceGroup";
import ChoiceRow from "../ChoiceRow";

interface VisibilityChoiceProps {
  visibility: Visibility;
  onChoose: (visibility: Visibility) => void;
  /** The server has yet to take the choice. */
  pending?: boolean;
  disabled?: boolean;
}

export default function VisibilityChoice({
  visibility,
  onChoose,
  pending,
  disabled,
}: VisibilityChoiceProps) {
  return (
    <ChoiceGroup label="Who can see this strip" className="gap-2">
      <ChoiceRow
        label="Show in Archive"
        description="Anyone signed in can see it."
        icon="earth-outline"
        selected={visibility === "shown"}
        pending={pending && visibility === "shown"}
        onSelect={() => onChoose("shown")}
        disabled={disabled}
      />
      <ChoiceRow
        label="Keep Private"
        description="Only those in it can see it."
        icon="lock-closed-outline"
        selected={visibility === "private"}
        pending={pending && visibility === "private"}
        onSelect={() => onChoose("private")}
        disabled={disabled}
      />
    </ChoiceGroup>
  );
}
