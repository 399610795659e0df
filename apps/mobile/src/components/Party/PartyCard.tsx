import type { Party } from "@booth/protocol";
import { View } from "react-native";
import { partyCountsOf } from "../../utils/words/partyWords";
import Card from "../Card";
import Icon from "../Icon";
import Pill from "../Pill";
import RowText from "../RowText";
import Touchable from "../Touchable";

interface PartyCardProps {
  party: Party;
  onPress: () => void;
}

/** A party that I organise. */
export default function PartyCard({ party, onPress }: PartyCardProps) {
  return (
    <Touchable onPress={() => onPress()} className="rounded-card">
      <Card padded={false} className="flex-row items-center gap-3 p-3">
        <View className="size-11 items-center justify-center rounded-full bg-accentTint">
          <Icon name="balloon-outline" tone="accent" />
        </View>
        <RowText weight="semibold" description={partyCountsOf(party)}>
          {party.title}
        </RowText>
        {party.code === null && <Pill label="Ended" />}
        <Icon name="chevron-forward" size={20} tone="hint" />
      </Card>
    </Touchable>
  );
}
