import { SEAT_COUNT, type Booth, type Seat } from "@booth/protocol";

type Seating = Pick<Booth, "seats">;

/** A merge gives a seat another person, though nobody has stood up. */
const seatIn = ({ seats }: Seating, { person, index, joinedAt }: Seat) =>
  seats.find(
    (seat) =>
      seat.person.id === person.id ||
      (seat.index === index && seat.joinedAt === joinedAt),
  );

function changeOf(before: Seat | undefined, seat: Seat): string | null {
  if (!before) return "sat down";
  if (before.person.id !== seat.person.id) return "has signed in";
  if ((before.awaySince === null) === (seat.awaySince === null)) return null;
  // A seat that was taken with only a name gets its first connection a moment later.
  if (before.awaySince === before.joinedAt) return null;
  return seat.awaySince === null ? "is back" : "is away";
}

/** Who came, went or returned between two revisions. Empty when nobody did. */
export function seatNews(before: Seating, after: Seating): string {
  const news = [
    ...before.seats
      .filter((seat) => !seatIn(after, seat))
      .map((seat) => `${seat.person.displayName} left.`),
    ...after.seats.flatMap((seat) => {
      const change = changeOf(seatIn(before, seat), seat);
      return change ? `${seat.person.displayName} ${change}.` : [];
    }),
  ];
  if (before.seats.length !== after.seats.length) {
    news.push(`${after.seats.length} of ${SEAT_COUNT} seats taken.`);
  }
  return news.join(" ");
}
