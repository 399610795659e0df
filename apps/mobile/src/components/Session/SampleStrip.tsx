import { Image, View } from "react-native";
import sample from "../../../assets/sample-strip.webp";

const SIZE = { width: 272, height: 72 };

/** What a booth makes, with the practice guests sitting for it. */
export default function SampleStrip() {
  return (
    <View className="mb-2 -rotate-3 bg-surface shadow-card">
      <Image
        source={sample}
        accessible
        aria-label="A photo strip of four drawn animals"
        style={SIZE}
      />
    </View>
  );
}
