import AppText from "./AppText";
import Card from "./Card";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

interface MenuItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  danger?: boolean;
}

export default function MenuList({ items }: { items: readonly MenuItem[] }) {
  return (
    <Card padded={false}>
      {items.map(({ icon, label, onPress, danger }, index) => (
        <Touchable
          key={index}
          onPress={() => onPress()}
          className={`flex-row items-center gap-4 px-5 py-4 ${index > 0 ? "border-t border-line" : ""}`}
        >
          <Icon name={icon} tone={danger ? "danger" : "ink"} />
          <AppText tone={danger ? "danger" : "ink"} className="flex-1">
            {label}
          </AppText>
          <Icon name="chevron-forward" size={20} tone="hint" />
        </Touchable>
      ))}
    </Card>
  );
}
