import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { COLORS } from "../../config/tokens";

interface QrCodeProps {
  link: string;
  size: number;
}

/** A scanner needs white around it, which whoever draws it provides. */
export default function QrCode({ link, size }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label="QR code of the invite link">
      <QRCode
        value={link}
        size={size}
        color={COLORS.black}
        backgroundColor={COLORS.white}
      />
    </View>
  );
}
