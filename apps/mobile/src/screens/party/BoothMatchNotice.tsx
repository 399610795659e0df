import type { BoothMatch } from "@booth/protocol";
import { useState } from "react";
import Notice from "../../components/Notice";
import { usePartySeating } from "../../hooks/party/usePartySeating";
import type { BoothRoom } from "../../types/booth";

function wordsOf({ seatsFilled, movesAlone }: BoothMatch, isAlone: boolean) {
  if (movesAlone)
    return {
      message: "Another booth needs just one more guest.",
      label: "Take their last seat",
    };
  const others =
    seatsFilled === 1 ? "One guest is" : `${seatsFilled} guests are`;
  return {
    message: `${others} waiting in another booth.`,
    label: isAlone ? "Join them" : "Join them together",
  };
}

/** Offers another half-empty booth of the party. */
export default function BoothMatchNotice(room: BoothRoom) {
  const {
    offers: { match },
    combining,
  } = usePartySeating(room);
  const [dismissedId, setDismissedId] = useState<string>();
  if (!match || match.otherId === dismissedId) return null;
  const { message, label } = wordsOf(match, room.booth.seats.length === 1);
  return (
    <Notice
      // A press that was meant for the last offer must not accept this one.
      key={label}
      message={message}
      action={{
        label,
        busy: combining.busy,
        onPress: () => void combining.run(match),
      }}
      onDismiss={() => setDismissedId(match.otherId)}
      className="mx-4 mt-2"
    />
  );
}
