import { useWindowDimensions, View } from "react-native";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import { useIsTallWindow } from "../useIsTallWindow";
import InviteQr from "./InviteQr";

const LABEL = "Invite code";
/** Under this width the QR code shrinks, so that the code and its buttons stay beside it. */
const NARROW_WINDOW = 350;

interface InviteCardProps {
  code: string;
  link: string;
  /** For a guest, who has less need to invite. */
  isCompact?: boolean;
  onShare: () => void;
  onCopy: () => void;
}

export default function InviteCard({
  code,
  link,
  isCompact = false,
  onShare,
  onCopy,
}: InviteCardProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW;
  const isTall = useIsTallWindow() && !isCompact && !isNarrow;
  const hostsSize = isTall ? 132 : isNarrow ? 88 : 104;
  return (
    <Card
      padded={false}
      className="flex-row flex-wrap items-center justify-center gap-3 p-3"
    >
      <InviteQr link={link} code={code} size={isCompact ? 72 : hostsSize} />
      <View className="flex-1 basis-40 gap-2">
        <View className="flex-row items-center justify-between">
          <View>
            <AppText aria-hidden variant="caption" tone="muted">
              {LABEL}
            </AppText>
            <View role="group" aria-label={LABEL}>
              <AppText
                variant={isTall ? "hero" : isNarrow ? "heading" : "title"}
                selectable
                maxFontSizeMultiplier={1.2}
                style={{ letterSpacing: 2 }}
              >
                {code}
              </AppText>
            </View>
          </View>
          <IconButton
            icon="copy-outline"
            label="Copy code"
            variant="fill"
            onPress={onCopy}
          />
        </View>
        <Button
          label="Share invite"
          icon="share-outline"
          variant={isCompact ? "soft" : "accent"}
          compact
          onPress={onShare}
        />
        {isTall && (
          <AppText variant="caption" tone="muted" center>
            Friends need no app.
          </AppText>
        )}
      </View>
    </Card>
  );
}
