import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { COLORS } from "../../config/tokens";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";

const LABEL = "Invite code";
/** Under this height the QR code shrinks, so that the seats and the buttons stay in view. */
const TALL_WINDOW = 760;

interface InviteCardProps {
  code: string;
  link: string;
  onShare: () => void;
  onCopy: () => void;
}

export default function InviteCard({
  code,
  link,
  onShare,
  onCopy,
}: InviteCardProps) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <Card padded={false} className="gap-3 p-4">
      <View className="items-center">
        <AppText aria-hidden variant="caption" tone="muted">
          {LABEL}
        </AppText>
        <View role="group" aria-label={LABEL}>
          <AppText
            variant="display"
            selectable
            maxFontSizeMultiplier={1.2}
            // The spacing follows the last letter too, so the padding centres it again.
            className="pl-2 tracking-[8px]"
          >
            {code}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <View accessible role="img" aria-label="QR code of the invite link">
          <QRCode
            value={link}
            size={isTall ? 148 : 112}
            color={COLORS.black}
            backgroundColor={COLORS.white}
          />
        </View>
        <View className="min-w-32 flex-1 gap-2">
          {isTall && (
            <AppText variant="small" tone="muted" center>
              Friends can scan this.{"\n"}They need no app.
            </AppText>
          )}
          <Button
            label="Share invite"
            icon="share-outline"
            compact
            onPress={onShare}
          />
          <Button
            label="Copy code"
            icon="copy-outline"
            variant="outline"
            compact
            onPress={onCopy}
          />
        </View>
      </View>
    </Card>
  );
}
