import { SEAT_COUNT, type Person } from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";
import Card from "../Card";
import SeatSlot from "./SeatSlot";

interface SeatRowProps {
  room: BoothRoom;
  onMore: (person: Person) => void;
  /** Offered to the host, for each guest. */
  onRemove: (guest: Person) => void;
}

export default function SeatRow({
  room: { booth, mySeat, isHost },
  onMore,
  onRemove,
}: SeatRowProps) {
  return (
    <Card
      role="list"
      aria-label="Seats"
      padded={false}
      className="flex-row px-2 py-3"
    >
      {Array.from({ length: SEAT_COUNT }, (_, index) => {
        const seat = booth.seats.find((each) => each.index === index);
        return (
          <SeatSlot
            key={index}
            index={index}
            seat={seat}
            isHost={seat?.person.id === booth.hostId}
            isMine={index === mySeat.index}
            onMore={onMore}
            onRemove={isHost ? onRemove : undefined}
          />
        );
      })}
    </Card>
  );
}
