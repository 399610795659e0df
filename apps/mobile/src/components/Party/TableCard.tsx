import { View } from "react-native";
import type { PartyInvite } from "../../types/party";
import { typeItInWords } from "../../utils/words/partyWords";
import AppText from "../AppText";
import QrCode from "../Booth/QrCode";
import WarningSteps from "./WarningSteps";

/** About the size of a postcard on paper. Printers drop backgrounds, so it has none that matters. */
export default function TableCard(invite: PartyInvite) {
  const { title, code, link, isLocalHttps } = invite;
  return (
    <View className="w-full max-w-[380px] items-center gap-2 border-2 border-ink bg-white p-4">
      <AppText role="heading" aria-level={2} variant="title" center>
        {title}
      </AppText>
      <AppText variant="section" tone="accent" center>
        Scan, sit down, smile
      </AppText>
      <QrCode link={link} size={184} />
      <AppText variant="small" center>
        Four guests, one countdown, one photo strip. You need only your name.
      </AppText>
      <AppText variant="caption" tone="muted" center>
        {typeItInWords(link)}
      </AppText>
      <AppText variant="hero" style={{ letterSpacing: 4 }}>
        {code}
      </AppText>
      {isLocalHttps && <WarningSteps fontSize={11} />}
    </View>
  );
}
