import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { COLORS } from "../../config/tokens";

interface QrCodeProps {
  link: string;
  size: number;
  /** Of white, which a scanner needs. */
  margin?: number;
}

export default function QrCode({ link, size, margin = 12 }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the invite link"
      className="rounded-card bg-white"
      style={{ padding: margin }}
    >
      <QRCode
        value={link}
        size={size}
        color={COLORS.black}
        backgroundColor={COLORS.white}
      />
    </View>
  );
}
