import { PARTY_NOTICE } from "../../utils/words/partyWords";
import AppText from "../AppText";

/** It has no icon, so that an invite's page needs no icon font. */
export default function PartyNotice() {
  return (
    <AppText
      variant="small"
      tone="inkSoft"
      className="rounded-control border border-info/30 bg-infoTint p-3"
    >
      {PARTY_NOTICE}
    </AppText>
  );
}
