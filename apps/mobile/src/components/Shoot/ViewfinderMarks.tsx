import { CENTRED, cropFor, PRINT } from "@booth/protocol";
import { View } from "react-native";
import { placeAt } from "../Strip/placeAt";

const CORNERS = [
  "left-0 top-0 border-l-2 border-t-2",
  "right-0 top-0 border-r-2 border-t-2",
  "bottom-0 left-0 border-b-2 border-l-2",
  "bottom-0 right-0 border-b-2 border-r-2",
];

/** Corner marks around what the print strip will keep of the square. */
export default function ViewfinderMarks({ side }: { side: number }) {
  const print = cropFor({ width: side, height: side }, PRINT.cells[0], CENTRED);
  return (
    <View style={placeAt(print, 1)}>
      <View className="mx-1.5 flex-1">
        {CORNERS.map((corner) => (
          <View
            key={corner}
            className={`absolute size-3 border-white/80 ${corner}`}
          />
        ))}
      </View>
    </View>
  );
}
