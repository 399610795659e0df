import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH } from "../../config/tokens";
import Sheet from "../Sheet";
import Touchable from "../Touchable";
import QrCode from "./QrCode";

/** The sheet's gutters, and its title and button. */
const AROUND = { width: 64, height: 260 };

interface InviteQrProps {
  link: string;
  code: string;
  size: number;
}

/** An invite's QR code. A tap enlarges it, for a friend across the table. */
export default function InviteQr({ link, code, size }: InviteQrProps) {
  const [isLarge, setIsLarge] = useState(false);
  const { width, height } = useWindowDimensions();
  const largest = Math.min(
    Math.min(width, COLUMN_WIDTH) - AROUND.width,
    height - AROUND.height,
  );
  return (
    <>
      <Touchable
        aria-label="Enlarge the QR code"
        onPress={() => setIsLarge(true)}
        className="-m-3 rounded-card"
      >
        <QrCode link={link} size={size} />
      </Touchable>
      <Sheet
        visible={isLarge}
        title="Scan to sit down"
        subtitle={`The code is ${code}.`}
        cancelLabel="Done"
        onClose={() => setIsLarge(false)}
      >
        <View className="self-center">
          <QrCode link={link} size={Math.max(size, largest)} />
        </View>
      </Sheet>
    </>
  );
}
