import { LOOKS } from "@booth/protocol";
import { use } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { COLORS } from "../../config/tokens";
import { LookContext, type TonedProps } from "./LookContext";

/**
 * A layer that cannot blend would cover the picture. Android blends from version 10, and never with
 * its viewfinder, which the system draws behind the window.
 */
const canBlend = (subject: TonedProps["subject"]) =>
  Platform.OS !== "android" || (Platform.Version >= 29 && subject !== "camera");

const LAYER = [StyleSheet.absoluteFill, { pointerEvents: "none" }] as const;

/** Fills its parent with a picture in the look's colour. */
export default function Toned({ subject = "picture", children }: TonedProps) {
  const { tone } = LOOKS[use(LookContext)];
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, { isolation: "isolate" }]}
    >
      {children}
      {tone && canBlend(subject) && (
        <>
          <View
            style={[
              LAYER,
              {
                mixBlendMode: "saturation",
                backgroundColor: COLORS.black,
                opacity: 1 - tone.saturation,
              },
            ]}
          />
          <View
            style={[
              LAYER,
              { mixBlendMode: "multiply", backgroundColor: tone.multiply },
            ]}
          />
        </>
      )}
    </View>
  );
}
