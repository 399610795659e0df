import { inLatin, type Booth, type Seat } from "@booth/protocol";

const lookOf = ({ person }: Seat) => inLatin(person.displayName).toLowerCase();

const hasNamesake = (seat: Seat, seats: Seat[]) =>
  seats.some((other) => other !== seat && lookOf(other) === lookOf(seat));

const numbered = ({ person, ...seat }: Seat): Seat => ({
  ...seat,
  person: {
    ...person,
    displayName: `${person.displayName} (${seat.index + 1})`,
  },
});

/** The booth as the screens show it: people whose names look alike carry their seat's number. */
export function tellNamesakesApart(booth: Booth): Booth {
  const { seats } = booth;
  if (!seats.some((seat) => hasNamesake(seat, seats))) return booth;
  const apart = seats.map((seat) =>
    hasNamesake(seat, seats) ? numbered(seat) : seat,
  );
  // Someone may have called themselves "Sam (2)".
  const isClear = !apart.some((seat) => hasNamesake(seat, apart));
  return { ...booth, seats: isClear ? apart : seats.map(numbered) };
}
