import type { Addition } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";
import Pill from "../Pill";
import Spinner from "../Spinner";
import AdditionPreview from "../Strip/AdditionPreview";
import Touchable from "../Touchable";

const PREVIEW_HEIGHTS = { frame: 132, sticker: 64 };

interface AdditionTileProps {
  addition: Addition;
  owned: boolean;
  /** Nothing is sold here. */
  free: boolean;
  busy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export default function AdditionTile({
  addition: { id, kind, name, priceEmulsion },
  owned,
  free,
  busy,
  disabled,
  onBuy,
}: AdditionTileProps) {
  const tone = disabled ? "muted" : "white";
  return (
    <Card
      padded={false}
      role="group"
      aria-label={name}
      className="w-[48%] gap-2 p-3"
    >
      <View className="items-center rounded-control bg-fill py-3">
        <AdditionPreview id={id} size={PREVIEW_HEIGHTS[kind]} />
      </View>
      <AppText weight="semibold" center>
        {name}
      </AppText>
      {owned ? (
        <View className="min-h-touch flex-row items-center justify-center">
          <View>
            <Pill
              label={free ? "Free" : "Owned"}
              icon="checkmark"
              tone="success"
            />
          </View>
        </View>
      ) : (
        <Touchable
          aria-label={`Buy for ${priceEmulsion} Emulsion: ${name}`}
          aria-busy={busy}
          disabled={disabled}
          onPress={() => onBuy()}
          className={`min-h-touch flex-row items-center justify-center gap-1 rounded-control px-2 ${disabled ? "bg-line" : "bg-ink"}`}
        >
          <AppText
            variant="small"
            weight="semibold"
            tone={tone}
            className="shrink"
          >
            Buy for {priceEmulsion}
          </AppText>
          {busy ? (
            <Spinner tone={tone} />
          ) : (
            <Icon name="water" size={16} tone={tone} />
          )}
        </Touchable>
      )}
    </Card>
  );
}
