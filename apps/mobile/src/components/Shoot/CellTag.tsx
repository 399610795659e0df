import { View } from "react-native";
import type { ColorName } from "../../config/tokens";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";

interface CellTagProps {
  text?: string;
  icon?: IconName;
  iconTone?: ColorName;
  accent?: boolean;
}

/** A word or two over a picture, small enough to leave the face clear. */
export default function CellTag({
  text,
  icon,
  iconTone = "white",
  accent = false,
}: CellTagProps) {
  return (
    <View
      className={`min-h-5 min-w-5 max-w-full flex-row items-center justify-center gap-1 self-start rounded-sheet ${text ? "px-2" : ""} ${accent ? "bg-accent" : "bg-black/70"}`}
    >
      {icon && <Icon name={icon} size={11} tone={iconTone} />}
      {text ? (
        <AppText
          variant="caption"
          weight="semibold"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {text}
        </AppText>
      ) : null}
    </View>
  );
}
