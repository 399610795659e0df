import type { Fault, Offer } from "./types";

const EVERYONE = "Then";
export const USUAL_PAUSE_MS = 200;

/** One line of a story, such as "Ada: Remove (Ben)". */
export interface Step {
  who: string;
  name: string;
  about?: string;
  /** The time until the next step. */
  pauseMs: number;
}

export const stepOf = ({ tab, name, about }: Offer, pauseMs: number): Step => ({
  who: tab?.person.name ?? EVERYONE,
  name,
  about,
  pauseMs,
});

export const lineOf = ({ who, name, about, pauseMs }: Step): string =>
  `${who}: ${name}${about ? ` (${about})` : ""}${pauseMs === USUAL_PAUSE_MS ? "" : `, and ${pauseMs} ms later`}`;

export const tellStory = (
  steps: Step[],
  { promise, rule, what }: Fault,
): string =>
  [
    `# ${promise}: ${rule}`,
    ...steps.map(lineOf),
    what.replace(/^/gm, "# "),
  ].join("\n");

export const readStory = (text: string): Step[] =>
  text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => {
      const [, who, name, about, pause] =
        /^(\w+): (.+?)(?: \((.+)\))?(?:, and (\d+) ms later)?$/.exec(line) ??
        [];
      if (!who || !name) throw new Error(`This is no step of a story: ${line}`);
      return { who, name, about, pauseMs: Number(pause ?? USUAL_PAUSE_MS) };
    });
