import { useEffect, useRef, useState } from "react";
import { ScrollView, View, type ScrollViewInstance } from "react-native";
import { TOUCH_TARGET } from "../../config/tokens";
import type { ShownPicture } from "../../types/shoot";
import AppText from "../AppText";
import ChoiceGroup from "../ChoiceGroup";
import Radio from "../Radio";
import CutThumbnail from "./CutThumbnail";

/** This much of the chosen take's neighbours stays in view, to show that the row goes on. */
const PEEK = TOUCH_TARGET / 2;

interface TakeRowProps {
  takes: ShownPicture[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

/** My pictures so far, oldest first, each with the number of its round. */
export default function TakeRow({ takes, chosenId, onChoose }: TakeRowProps) {
  const row = useRef<ScrollViewInstance>(null);
  const scrolled = useRef(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const left = takes.findIndex(({ id }) => id === chosenId) * TOUCH_TARGET;

  // A phone cannot scroll to a new take until the content has grown.
  useEffect(() => {
    if (width === 0) return;
    const least = left + TOUCH_TARGET + PEEK - width;
    const x = Math.min(Math.max(scrolled.current, least), left - PEEK);
    row.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [chosenId, left, width, contentWidth]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={(next) => setContentWidth(next)}
    >
      <ChoiceGroup label="My takes" className="flex-row">
        {takes.map(({ id, uri, focus, round }, index) => {
          const isChosen = id === chosenId;
          return (
            <View key={id}>
              <Radio
                label={`Take ${index + 1}`}
                selected={isChosen}
                onSelect={() => onChoose(id)}
                className={`size-touch rounded-control border-2 p-0.5 ${isChosen ? "border-white" : "border-transparent"}`}
              >
                <View className="flex-1 overflow-hidden rounded">
                  <CutThumbnail uri={uri} focus={focus} />
                </View>
              </Radio>
              {round !== undefined && (
                <View
                  accessible
                  role="img"
                  aria-label={`From round ${round}`}
                  className={`absolute bottom-0.5 right-0.5 min-w-4 rounded-full px-0.5 ${isChosen ? "bg-lamp" : "bg-inkSoft"}`}
                  style={{ pointerEvents: "none" }}
                >
                  <AppText
                    variant="caption"
                    weight="semibold"
                    tone={isChosen ? "ink" : "white"}
                    center
                    allowFontScaling={false}
                  >
                    {round}
                  </AppText>
                </View>
              )}
            </View>
          );
        })}
      </ChoiceGroup>
    </ScrollView>
  );
}
