import { View } from "react-native";
import type { Pack } from "../../types/billing";
import AppText from "../AppText";
import Icon from "../Icon";
import Spinner from "../Spinner";
import Touchable from "../Touchable";

interface PackTileProps {
  pack: Pack;
  busy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export default function PackTile({
  pack,
  busy,
  disabled,
  onBuy,
}: PackTileProps) {
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onBuy()}
      className={`w-[48%] items-center rounded-control border p-3 ${disabled ? "border-line bg-fill" : "border-fieldLine bg-surface"}`}
    >
      <View className="flex-row items-center gap-1">
        {busy ? (
          <Spinner />
        ) : (
          <Icon name="water" size={20} tone={disabled ? "muted" : "accent"} />
        )}
        <AppText variant="heading" tone={disabled ? "muted" : "ink"}>
          {pack.emulsion}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted">
        Emulsion
      </AppText>
      <AppText
        variant="small"
        weight="semibold"
        tone={disabled ? "muted" : "accent"}
        center
        className="mt-1"
      >
        {pack.price}
      </AppText>
    </Touchable>
  );
}
