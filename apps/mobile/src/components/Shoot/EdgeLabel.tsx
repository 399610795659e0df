import { View } from "react-native";
import AppText from "../AppText";

const LOOKS = {
  plain: { box: "bg-inkSoft", tone: "white" },
  live: { box: "bg-accent", tone: "white" },
  match: { box: "bg-lamp", tone: "ink" },
} as const;

interface EdgeLabelProps {
  text: string;
  look?: keyof typeof LOOKS;
  /** It gives way to its neighbour when they are short of room. */
  shrinks?: boolean;
}

/** A word or two on the cover's edge, where it hides nothing of a picture. */
export default function EdgeLabel({
  text,
  look = "plain",
  shrinks = false,
}: EdgeLabelProps) {
  const { box, tone } = LOOKS[look];
  return (
    <View
      className={`max-w-full rounded-full px-2 ${box} ${shrinks ? "shrink" : ""}`}
    >
      <AppText
        variant="caption"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </AppText>
    </View>
  );
}
