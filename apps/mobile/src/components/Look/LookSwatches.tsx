import { LookId, LOOKS, matrixOf, rgbOf, type Look } from "@booth/protocol";
import { ScrollView, View } from "react-native";
import { SEAT_COLORS, COLORS } from "../../config/tokens";
import AppText from "../AppText";
import ChoiceGroup from "../ChoiceGroup";
import Radio from "../Radio";

/** A colour as the look prints it. */
function printed(colour: string, { tone }: Look): string {
  if (!tone) return colour;
  const [red, green, blue] = rgbOf(colour);
  const channels = matrixOf(tone).map(([r, g, b]) =>
    Math.round(r * red + g * green + b * blue),
  );
  return `rgb(${channels.join(", ")})`;
}

/** A head and shoulders: in the corner of a room, or before the backdrop. */
function Sample({ look }: { look: Look }) {
  const fill = (colour: string) => ({ backgroundColor: printed(colour, look) });
  return (
    <View
      className="h-6 w-8 items-center justify-end overflow-hidden rounded web:forced-color-adjust-none"
      style={fill(look.backdrop ?? SEAT_COLORS[0])}
    >
      {!look.backdrop && (
        <View
          className="absolute inset-y-0 left-0 w-3"
          style={fill(SEAT_COLORS[1])}
        />
      )}
      <View className="size-2.5 rounded-full" style={fill(COLORS.inkSoft)} />
      <View
        className="mt-px h-2 w-5 rounded-t-full"
        style={fill(COLORS.accent)}
      />
    </View>
  );
}

interface LookSwatchesProps {
  chosenId: LookId;
  onChoose: (id: LookId) => void;
  isOnBlack: boolean;
  disabled: boolean;
}

export default function LookSwatches({
  chosenId,
  onChoose,
  isOnBlack,
  disabled,
}: LookSwatchesProps) {
  const [strong, faint] = isOnBlack
    ? (["white", "fieldLine"] as const)
    : (["ink", "muted"] as const);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow"
    >
      <ChoiceGroup label="Look" className="grow flex-row justify-between">
        {LookId.options.map((id) => {
          const isChosen = id === chosenId;
          return (
            <Radio
              key={id}
              label={LOOKS[id].name}
              selected={isChosen}
              disabled={disabled}
              onSelect={() => onChoose(id)}
              className="min-h-touch min-w-touch items-center"
            >
              <View
                className="rounded-control border-2 p-px"
                style={{
                  borderColor: isChosen ? COLORS[strong] : "transparent",
                  opacity: disabled && !isChosen ? 0.3 : 1,
                }}
              >
                <Sample look={LOOKS[id]} />
              </View>
              <AppText
                variant="caption"
                tone={isChosen ? strong : faint}
                style={{ lineHeight: 14 }}
              >
                {LOOKS[id].name}
              </AppText>
            </Radio>
          );
        })}
      </ChoiceGroup>
    </ScrollView>
  );
}
