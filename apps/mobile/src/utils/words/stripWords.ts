import type { Person, StripFormat } from "@booth/protocol";

export const FORMAT_LABELS: Record<StripFormat, string> = {
  cover: "Cover",
  print: "Print strip",
};

/** The people in a strip or a booth, in seat order. */
export const namesOf = (members: { person: Person | null }[]): string =>
  members
    .flatMap(({ person }) =>
      person && !person.isPractice ? [person.displayName] : [],
    )
    .join(", ");
