import { View } from "react-native";

interface SkeletonProps {
  count?: number;
  height?: number;
}

/** Pale blocks in the place of cards, for a first load. */
export default function Skeleton({ count = 3, height = 88 }: SkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className="rounded-card bg-line/70"
          style={{ height }}
        />
      ))}
    </View>
  );
}
