import type { Reaction } from "@booth/protocol";
import { View } from "react-native";
import { COLORS, type ColorName } from "../../config/tokens";
import Icon, { type IconName } from "../Icon";

export const REACTIONS: Record<
  Reaction,
  { name: string; icon: IconName; disc: ColorName; tone?: ColorName }
> = {
  heart: { name: "Heart", icon: "heart", disc: "accentBright" },
  laugh: { name: "Laugh", icon: "happy-outline", disc: "lamp", tone: "ink" },
  fire: { name: "Fire", icon: "flame", disc: "flame" },
  "thumbs-up": { name: "Thumbs up", icon: "thumbs-up", disc: "info" },
  sparkles: { name: "Sparkles", icon: "sparkles", disc: "violet" },
};

export default function ReactionMark({
  reaction,
  size,
}: {
  reaction: Reaction;
  size: number;
}) {
  const { icon, disc, tone = "white" } = REACTIONS[reaction];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: COLORS[disc] }}
    >
      <Icon name={icon} size={size * 0.58} tone={tone} />
    </View>
  );
}
