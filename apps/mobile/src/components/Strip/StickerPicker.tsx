import { findAddition, type Addition, type Stickers } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import ChoiceGroup from "../ChoiceGroup";
import Icon from "../Icon";
import Radio from "../Radio";
import Sheet from "../Sheet";
import Touchable from "../Touchable";
import AdditionPreview from "./AdditionPreview";

const PLACES = ["Top", "Middle", "Bottom"];
const NONE = { id: null, name: "None" };

interface StickerPickerProps {
  stickers: Stickers;
  owned: Addition[];
  disabled: boolean;
  onChange: (stickers: Stickers) => void;
  onShop: () => void;
}

/** The host's three places for a sticker. */
export default function StickerPicker({
  stickers,
  owned,
  disabled,
  onChange,
  onShop,
}: StickerPickerProps) {
  const [place, setPlace] = useState<number | null>(null);
  const closeThen = (action?: () => void) => () => {
    setPlace(null);
    action?.();
  };

  return (
    <Card padded={false} className="flex-row items-center gap-2 px-4 py-3">
      <AppText weight="semibold" className="flex-1">
        Stickers
      </AppText>
      {stickers.map((id, index) => (
        <Touchable
          key={index}
          aria-label={`${PLACES[index]} sticker: ${((id && findAddition(id)) || NONE).name}`}
          disabled={disabled}
          onPress={() => setPlace(index)}
          className={`size-12 items-center justify-center rounded-control ${id ? "bg-fill" : "border border-dashed border-fieldLine"}`}
        >
          {id ? (
            <AdditionPreview id={id} size={40} />
          ) : (
            <Icon name="add" tone="muted" />
          )}
        </Touchable>
      ))}
      {place !== null && (
        <Sheet
          visible
          title={`${PLACES[place]} sticker`}
          subtitle={
            owned.length > 0
              ? "It goes on the cover and the print."
              : "You have no stickers yet."
          }
          onClose={closeThen()}
          footer={
            <Button
              label="Find stickers in Print Lab"
              variant="outline"
              onPress={closeThen(onShop)}
            />
          }
        >
          <ChoiceGroup
            label="Sticker"
            className="flex-row flex-wrap justify-center gap-2"
          >
            {[NONE, ...owned].map(({ id, name }) => (
              <Radio
                key={id}
                label={name}
                selected={stickers[place] === id}
                onSelect={closeThen(() =>
                  onChange(
                    stickers.map((old, at) => (at === place ? id : old)),
                  ),
                )}
                className={`w-24 items-center gap-1 rounded-control border-2 p-2 ${stickers[place] === id ? "border-ink bg-page" : "border-line"}`}
              >
                <View className="size-14 items-center justify-center">
                  {id ? (
                    <AdditionPreview id={id} size={56} />
                  ) : (
                    <Icon name="ban-outline" size={32} tone="muted" />
                  )}
                </View>
                <AppText variant="small">{name}</AppText>
              </Radio>
            ))}
          </ChoiceGroup>
        </Sheet>
      )}
    </Card>
  );
}
