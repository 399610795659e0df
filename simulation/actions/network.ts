import { forEveryone, seconds } from "../offers";
import type { Link } from "../world/link";

/** The app gives a command 15 s, and a booth gives an absent seat 90 s. */
const FAULTS: {
  name: string;
  lengthsMs: number[];
  begin: (link: Link, ms: number) => void;
}[] = [
  {
    name: "late replies",
    lengthsMs: [2000, 16_000],
    begin: (link, ms) => link.hold("down", ms),
  },
  {
    name: "late requests",
    lengthsMs: [1000, 3000, 16_000],
    begin: (link, ms) => link.hold("up", ms),
  },
  {
    name: "lost replies",
    lengthsMs: [2000, 20_000],
    begin: (link, ms) => link.lose(["down"], ms),
  },
  {
    name: "no network",
    lengthsMs: [5000, 100_000],
    begin: (link, ms) => link.lose(["up", "down"], ms),
  },
];

export default forEveryone(({ person: { link }, room, store }) => {
  if (Date.now() <= link.troubledUntil) return [];
  const risk = room ? 1 : 0.15;
  return FAULTS.flatMap(({ name, lengthsMs, begin }) =>
    lengthsMs.map((ms) => ({
      name: `has ${name}`,
      about: seconds(ms),
      // Long faults are dear to play, but a move between booths is too rare to let pass.
      weight: store.conflict ? 2 : risk * Math.min(0.12, 500 / ms),
      crossing: name,
      run: () => begin(link, ms),
    })),
  );
});
