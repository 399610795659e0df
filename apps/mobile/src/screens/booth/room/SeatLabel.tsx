import type { Seat } from "@booth/protocol";
import { View } from "react-native";
import EdgeLabel from "../../../components/Shoot/EdgeLabel";
import type { ShootParts } from "../../../types/shoot";
import { friendsSee } from "../../../utils/friendsSee";
import { isShutterNear } from "../../../utils/shootControls";
import { markedRoundOf } from "../../../utils/shootSeats";
import { LIVE_LABELS } from "../../../utils/words/shootWords";

/** Beside a cell: whose it is, whether I am seen, and which round a friend has chosen. */
export default function SeatLabel(parts: ShootParts & { seat: Seat }) {
  const { room, shoot, seat } = parts;
  const isMine = seat.index === room.mySeat.index;
  const liveLabel = isMine && LIVE_LABELS[friendsSee(shoot)];
  if (liveLabel) return <EdgeLabel look="live" text={liveLabel} />;

  // From the 3 until the lock, the cover is a photograph.
  const hidesName =
    room.booth.state === "shooting" &&
    (isShutterNear(shoot) || shoot.stage === "review");
  const showsHost =
    room.booth.state === "waiting" &&
    !isMine &&
    seat.person.id === room.booth.hostId;
  const round = markedRoundOf(parts, seat);
  return (
    // The cell says the same to a screen reader.
    <View aria-hidden className="shrink flex-row gap-0.5">
      {!hidesName && (
        <EdgeLabel shrinks text={isMine ? "You" : seat.person.displayName} />
      )}
      {showsHost && <EdgeLabel text="Host" />}
      {round !== null && (
        <EdgeLabel
          look={round === shoot.picture?.round ? "match" : "plain"}
          text={`Round ${round}`}
        />
      )}
    </View>
  );
}
