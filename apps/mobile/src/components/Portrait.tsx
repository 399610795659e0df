import type { Person } from "@booth/protocol";
import { View } from "react-native";
import { initialsOf } from "../utils/initialsOf";
import AppText from "./AppText";
import { useMediaUri } from "./MediaContext";
import Picture from "./Picture";

interface PortraitProps {
  person: Pick<Person, "displayName" | "portrait">;
  size?: number;
}

/** A person's picture, or else their initials. It always stands beside their name, so screen readers skip it. */
export default function Portrait({ person, size = 40 }: PortraitProps) {
  const { uri } = useMediaUri(person.portrait, { optional: true });
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-inkSoft"
      style={{ width: size, height: size }}
    >
      {uri && person.portrait ? (
        <Picture path={person.portrait} className="size-full" />
      ) : (
        <AppText
          tone="white"
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initialsOf(person.displayName)}
        </AppText>
      )}
    </View>
  );
}
