import {
  PLAIN_FRAME_ID,
  type ExportFormat,
  type Person,
  type Strip,
} from "@booth/protocol";

export const FORMAT_LABELS: Record<ExportFormat, string> = {
  cover: "Cover",
  print: "Print strip",
  sheet: "4×6 sheet",
  story: "Story",
};

/** The people in a strip or a booth, in seat order. */
export const namesOf = (members: { person: Person | null }[]): string =>
  members
    .flatMap(({ person }) =>
      person && !person.isPractice ? [person.displayName] : [],
    )
    .join(", ");

/** How a strip differs from what its members saw in Strip Lab. */
export function flawsOf({ frameStyleId, members }: Strip): string[] {
  const flaws = [];
  if (frameStyleId === PLAIN_FRAME_ID)
    flaws.push(
      "No device could draw the frame, so this strip is on plain paper.",
    );
  const lost = namesOf(members.filter(({ isLost }) => isLost));
  if (lost)
    flaws.push(`The server lost the cut of ${lost}, which left a blank.`);
  return flaws;
}
