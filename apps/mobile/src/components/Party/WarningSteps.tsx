import { WAYS_PAST_WARNING } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../AppText";

/** What local HTTPS asks of a guest: to be on its network, and to pass their browser's warning. */
export default function WarningSteps({ fontSize }: { fontSize: number }) {
  const style = { fontSize, lineHeight: fontSize * 1.4 };
  return (
    <View
      className="border-t border-line"
      style={{ marginTop: fontSize / 3, paddingTop: fontSize * 0.7 }}
    >
      <AppText weight="semibold" tone="accent" center style={style}>
        Join the Wi-Fi here before you scan.
      </AppText>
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
