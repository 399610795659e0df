import { View } from "react-native";
import Button from "./Button";
import Icon, { type IconName } from "./Icon";
import PanelTitle from "./PanelTitle";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  danger?: boolean;
}

export default function EmptyState({
  icon,
  title,
  message,
  action,
  danger = false,
}: EmptyStateProps) {
  return (
    <View
      role={danger ? "alert" : undefined}
      className="grow items-center justify-center gap-4 px-4 py-8"
    >
      <View
        className={`size-24 items-center justify-center rounded-full ${danger ? "bg-danger/10" : "bg-line/70"}`}
      >
        <Icon name={icon} size={48} tone={danger ? "danger" : "hint"} />
      </View>
      <PanelTitle title={title} message={message} />
      {action && <Button {...action} variant="outline" className="min-w-40" />}
    </View>
  );
}
