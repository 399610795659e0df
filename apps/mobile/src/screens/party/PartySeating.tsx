import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import { usePartySeating } from "../../hooks/party/usePartySeating";
import { useOnline } from "../../hooks/useOnline";
import type { BoothRoom } from "../../types/booth";
import { seatingWords } from "../../utils/words/partyWords";

/** In a party's waiting booth: who gets its free seats, and the way to change that. */
export default function PartySeating(room: BoothRoom) {
  const { seats, offers, owning, asking } = usePartySeating(room);
  const isOffline = !useOnline();
  if (!room.booth.party) return null;
  const task = offers.ownBooth ? owning : asking;
  return (
    <Card padded={false} className="flex-row flex-wrap items-center gap-3 p-3">
      <AppText aria-live="polite" variant="small" className="min-w-32 flex-1">
        {seatingWords(room.booth.party, seats)}
      </AppText>
      {(offers.ownBooth || offers.askForGuests) && (
        <Button
          label={offers.ownBooth ? "Our own booth" : "Let others join"}
          variant="outline"
          compact
          busy={task.busy}
          disabled={isOffline}
          onPress={() => void task.run()}
        />
      )}
    </Card>
  );
}
