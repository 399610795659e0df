import { WAYS_PAST_WARNING } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";

/** The way past the warning that browsers give for local HTTPS. */
export default function WarningSteps({ fontSize }: { fontSize: number }) {
  const style = { fontSize, lineHeight: fontSize * 1.4 };
  return (
    <View>
      <AppText weight="semibold" center style={style}>
        Your browser warns you once. To go on:
      </AppText>
      {WAYS_PAST_WARNING.map(({ browser, steps }) => (
        <AppText key={browser} tone="inkSoft" center style={style}>
          {`${browser}: ${steps}`}
        </AppText>
      ))}
    </View>
  );
}
