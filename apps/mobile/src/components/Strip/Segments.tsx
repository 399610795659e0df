import AppText from "../AppText";
import ChoiceGroup from "../ChoiceGroup";
import Icon, { type IconName } from "../Icon";
import Radio from "../Radio";

interface SegmentsProps<Value> {
  label: string;
  /** An option with an icon shows it in place of its label. */
  options: { value: Value; label: string; icon?: IconName }[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** As wide as its parent, with the room shared out. */
  wide?: boolean;
}

/** A pill that switches between views of one thing. */
export default function Segments<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
  wide = false,
}: SegmentsProps<Value>) {
  return (
    <ChoiceGroup
      label={label}
      className={`flex-row rounded-full bg-line ${wide ? "" : "self-center"}`}
    >
      {options.map((option) => {
        const selected = option.value === chosen;
        const tone = selected ? "white" : "inkSoft";
        return (
          <Radio
            key={option.value}
            label={option.label}
            selected={selected}
            onSelect={() => onChoose(option.value)}
            className={`min-h-touch items-center justify-center rounded-full ${wide ? "shrink grow px-2" : "px-4"} ${selected ? "bg-ink" : ""}`}
          >
            {option.icon ? (
              <Icon name={option.icon} size={20} tone={tone} />
            ) : (
              <AppText variant="small" weight="semibold" tone={tone} center>
                {option.label}
              </AppText>
            )}
          </Radio>
        );
      })}
    </ChoiceGroup>
  );
}
