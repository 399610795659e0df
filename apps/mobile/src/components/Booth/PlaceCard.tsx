import { COVER, PRINT, type StripLayout } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";
import FrameArt from "../Strip/FrameArt";

const HEIGHT = 84;
const ON_PRINT = ["First", "Second", "Third", "Last"];
const ON_COVER = ["top left", "top right", "bottom left", "bottom right"];

interface PlaceCardProps {
  frameStyleId: string;
  seatIndex: number;
}

/** Where my cut will go, on the booth's own frame. */
export default function PlaceCard(place: PlaceCardProps) {
  const { seatIndex } = place;
  return (
    <Card padded={false} className="flex-row items-center gap-4 p-4">
      <View aria-hidden className="flex-row gap-2">
        <Miniature layout={PRINT} {...place} />
        <Miniature layout={COVER} {...place} />
      </View>
      <View className="flex-1">
        <AppText weight="semibold">Your place</AppText>
        <AppText variant="small" tone="muted">
          {ON_PRINT[seatIndex]} on the strip, {ON_COVER[seatIndex]} on the
          cover.
        </AppText>
      </View>
    </Card>
  );
}

function Miniature({
  layout,
  frameStyleId,
  seatIndex,
}: PlaceCardProps & { layout: StripLayout }) {
  const scale = HEIGHT / layout.height;
  const cell = layout.cells[seatIndex];
  return (
    <View
      className="bg-surface shadow-card"
      style={{ width: layout.width * scale, height: HEIGHT }}
    >
      <FrameArt frameStyleId={frameStyleId} layout={layout} />
      {cell && (
        <View
          className="absolute items-center justify-center bg-accentBright"
          style={{
            left: cell.x * scale,
            top: cell.y * scale,
            width: cell.width * scale,
            height: cell.height * scale,
          }}
        >
          <Icon name="happy" size={cell.height * scale * 0.65} tone="white" />
        </View>
      )}
    </View>
  );
}
