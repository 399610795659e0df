import { invitePath, type PartyScreen } from "@booth/protocol";
import { View } from "react-native";
import QrCode from "../../../components/Booth/QrCode";
import WarningSteps from "../../../components/Party/WarningSteps";
import { SERVER_URL } from "../../../config/environment";
import {
  screenSeatsWords,
  typeItInWords,
} from "../../../utils/words/partyWords";
import ScreenText from "./ScreenText";

interface ScreenInviteProps {
  screen: PartyScreen;
  isOffline: boolean;
  /** 1 in a window of 1920×1080. */
  scale: number;
}

export default function ScreenInvite({
  screen,
  isOffline,
  scale,
}: ScreenInviteProps) {
  const { title, code, origin, isLocalHttps, seatsFree } = screen;
  const link = code && (origin ?? SERVER_URL) + invitePath(code);
  const status = code ? screenSeatsWords(seatsFree) : "The party has ended";
  return (
    <View
      className="justify-center self-center"
      style={{ width: 640 * scale, gap: (isLocalHttps ? 12 : 20) * scale }}
    >
      <ScreenText
        role="heading"
        size={(isLocalHttps ? 40 : 56) * scale}
        weight="bold"
        numberOfLines={2}
      >
        {title}
      </ScreenText>
      {link && (
        <View
          className="items-center rounded-sheet bg-white"
          style={{ paddingBottom: 24 * scale }}
        >
          <QrCode
            link={link}
            size={(isLocalHttps ? 420 : 528) * scale}
            margin={48 * scale}
          />
          <ScreenText size={24 * scale} tone="inkSoft">
            {typeItInWords(link)}
          </ScreenText>
          <View role="group" aria-label="Invite code">
            <ScreenText
              size={64 * scale}
              tone="ink"
              weight="bold"
              style={{ letterSpacing: 8 * scale }}
            >
              {code}
            </ScreenText>
          </View>
          {isLocalHttps && <WarningSteps fontSize={23 * scale} />}
        </View>
      )}
      <ScreenText role="status" size={42 * scale} tone="lamp" weight="semibold">
        {isOffline ? "Reconnecting…" : status}
      </ScreenText>
    </View>
  );
}
