import Icon, { type IconName } from "./Icon";
import Radio, { type RadioProps } from "./Radio";
import RowText from "./RowText";
import Spinner from "./Spinner";

interface ChoiceRowProps extends RadioProps {
  description?: string;
  icon?: IconName;
  /** Chosen, but not yet saved. */
  pending?: boolean;
}

export default function ChoiceRow({
  description,
  icon,
  pending = false,
  className = "",
  ...radio
}: ChoiceRowProps) {
  const { label, selected, disabled } = radio;
  const tone = disabled ? "muted" : "ink";
  return (
    <Radio
      {...radio}
      aria-busy={pending}
      className={`min-h-14 flex-row items-center gap-3 rounded-control border-2 px-4 py-3 ${selected ? "border-ink bg-page" : "border-line bg-surface"} ${className}`}
    >
      <Icon
        name={selected ? "radio-button-on" : "radio-button-off"}
        size={22}
        tone={selected ? tone : "fieldLine"}
      />
      <RowText
        tone={tone}
        weight={selected ? "semibold" : "medium"}
        description={description && pending ? "Saving…" : description}
      >
        {label}
      </RowText>
      {pending ? (
        <Spinner />
      ) : (
        icon && <Icon name={icon} size={20} tone="muted" />
      )}
    </Radio>
  );
}
