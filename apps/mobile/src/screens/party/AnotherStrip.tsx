import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { usePartySeats } from "../../hooks/party/usePartySeats";
import { useOnline } from "../../hooks/useOnline";
import { seatsFreeWords } from "../../utils/words/partyWords";

/** A guest's way to a new seat, for as long as the party has one for them. */
export default function AnotherStrip({ partyId }: { partyId: string }) {
  const seats = usePartySeats(partyId);
  const dealing = useSeatTaking();
  const owning = useSeatTaking();
  const isOffline = !useOnline();
  if (!seats || seats.hasEnded) return null;
  const request = { type: "join", to: { partyId } } as const;
  return (
    <View className="-mb-2">
      <Button
        label="Another strip"
        icon="camera-outline"
        busy={dealing.busy}
        disabled={isOffline || owning.busy}
        onPress={() => void dealing.takeSeat(request)}
      />
      <View className="flex-row items-center">
        <AppText
          aria-live="polite"
          variant="caption"
          tone="muted"
          className="flex-1"
        >
          {seatsFreeWords(seats.seatsFree)}
        </AppText>
        <Button
          label="Our own booth"
          variant="quiet"
          compact
          className="-mr-3"
          busy={owning.busy}
          disabled={isOffline || dealing.busy}
          onPress={() => void owning.takeSeat({ ...request, ownBooth: true })}
        />
      </View>
    </View>
  );
}
