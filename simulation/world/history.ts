import type { Booth, Person, Seat } from "@booth/protocol";

/** Whoever gives a new name gives "Eve 2", so the simulation knows them though the server cannot. */
export const nameOf = ({ displayName }: Person): string =>
  displayName.replace(/ \d+$/, "");

export const seatOf = (
  booth: Booth | undefined,
  userId: string | null,
): Seat | undefined =>
  booth?.seats.find(({ person, left }) => person.id === userId && !left);

export const peopleIn = (booth: Booth): Seat[] =>
  booth.seats.filter(({ person }) => !person.isPractice);

/** Every revision of every booth, as the server committed it. */
export class History {
  private readonly revisions = new Map<
    string,
    { at: number; booth: Booth }[]
  >();

  get booths(): Booth[] {
    return [...this.revisions.keys()].flatMap((id) => this.now(id) ?? []);
  }

  add(booth: Booth): void {
    const revisions = this.revisions.get(booth.id) ?? [];
    revisions.push({ at: Date.now(), booth });
    this.revisions.set(booth.id, revisions);
  }

  now(boothId: string): Booth | undefined {
    return this.revisions.get(boothId)?.at(-1)?.booth;
  }

  /** Each state that the booth was in at some time between two moments. */
  between(boothId: string, from: number, to = Infinity): Booth[] {
    return (this.revisions.get(boothId) ?? [])
      .filter(
        ({ at }, index, all) =>
          at <= to && (all[index + 1]?.at ?? Infinity) >= from,
      )
      .map(({ booth }) => booth);
  }

  boothOf(userId: string | null): Booth | undefined {
    return this.booths.find((booth) => seatOf(booth, userId));
  }
}
