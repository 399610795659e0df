import { Image } from "expo-image";
import { useWindowDimensions } from "react-native";
import Sheet from "../../components/Sheet";

interface HoldToSaveSheetProps {
  uri: string;
  onClose: () => void;
}

/** For a browser that drops downloads: its own menu can still save a picture on the page. */
export default function HoldToSaveSheet({
  uri,
  onClose,
}: HoldToSaveSheetProps) {
  const { height } = useWindowDimensions();
  return (
    <Sheet
      visible
      title="Press and hold to save"
      subtitle="If no menu comes up, take a screenshot."
      cancelLabel="Done"
      onClose={onClose}
    >
      <Image
        source={uri}
        accessibilityLabel="The picture to save"
        contentFit="contain"
        style={{ height: height * 0.6 }}
      />
    </Sheet>
  );
}
