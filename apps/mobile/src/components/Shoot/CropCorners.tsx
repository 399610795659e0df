import { View, type ViewProps } from "react-native";

const CORNERS = [
  "left-0 top-0 border-l-2 border-t-2",
  "right-0 top-0 border-r-2 border-t-2",
  "bottom-0 left-0 border-b-2 border-l-2",
  "bottom-0 right-0 border-b-2 border-r-2",
];

/** Marks the part of a cell that the print keeps. */
export default function CropCorners({ style }: Pick<ViewProps, "style">) {
  return (
    <View testID="print-crop" style={style}>
      {CORNERS.map((corner) => (
        <View
          key={corner}
          className={`absolute size-3 border-white ${corner}`}
        />
      ))}
    </View>
  );
}
