import type { ReactNode } from "react";
import { View } from "react-native";
import { shootDay } from "../../utils/words/shootDay";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";
import Touchable from "../Touchable";

export const ROLL_PICTURE_SIZE = 88;

interface RollCardProps {
  picture: ReactNode;
  title: string;
  shotOn: string | null;
  names: string;
  pill: ReactNode;
  onPress: () => void;
  disabled?: boolean;
}

/** A row of Rolls, finished or not. */
export default function RollCard({
  picture,
  title,
  shotOn,
  names,
  pill,
  onPress,
  disabled,
}: RollCardProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      className="rounded-card"
    >
      <Card padded={false} className="flex-row items-center gap-3 p-3">
        <View
          className="overflow-hidden rounded-control"
          style={{ width: ROLL_PICTURE_SIZE, height: ROLL_PICTURE_SIZE }}
        >
          {picture}
        </View>
        <View className="flex-1 gap-1">
          {title ? <AppText weight="semibold">{title}</AppText> : null}
          {shotOn && (
            <AppText
              variant={title ? "small" : "body"}
              weight={title ? "regular" : "semibold"}
            >
              {shootDay(shotOn)}
            </AppText>
          )}
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {names}
          </AppText>
          <View className="flex-row">{pill}</View>
        </View>
        <Icon name="chevron-forward" size={20} tone="hint" />
      </Card>
    </Touchable>
  );
}
