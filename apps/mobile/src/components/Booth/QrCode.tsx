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
  const outer = size + 2 * margin;
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the invite link"
      className="overflow-hidden rounded-card"
    >
      <QRCode
        value={link}
        size={outer}
        // A browser's own dark mode darkens a view's background, but not a drawing.
        quietZone={(margin * outer) / size}
        color={COLORS.black}
        backgroundColor={COLORS.white}
      />
    </View>
  );
}
