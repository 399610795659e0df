import { View } from "react-native";
import { OPENING_PHOTO } from "../../utils/words/shootWords";
import Button from "../Button";
import Spinner from "../Spinner";

/** Lies over my cell until a photo from the library has been read. */
export default function OpeningPhoto({ onCancel }: { onCancel: () => void }) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-black/70">
      <Spinner tone="white" label={OPENING_PHOTO} />
      <Button label="Cancel" variant="soft" compact onPress={onCancel} />
    </View>
  );
}
