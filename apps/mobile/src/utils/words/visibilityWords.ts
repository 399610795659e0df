const PRIVATE = {
  label: "Keep Private",
  meaning: "Only those in it can see it.",
  outcome: "It will be kept private.",
  pill: "Private",
  icon: "lock-closed-outline",
} as const;

const IN_ARCHIVE = {
  label: "Show in Archive",
  meaning: "Anyone signed in can see it.",
  outcome: "It will be shown in the Archive.",
  pill: "Shown",
  icon: "earth-outline",
} as const;

const AT_PARTY = {
  label: "Show at the party",
  meaning: "The party's screen shows it, and the organiser can download it.",
  outcome: "It will be shown at the party.",
  pill: "Shown at the party",
  icon: "tv-outline",
} as const;

/** For a booth or a strip. A party is its own Archive. */
export const visibilityWordsOf = ({ party }: { party: object | null }) => ({
  shown: party ? AT_PARTY : IN_ARCHIVE,
  private: PRIVATE,
});
export type VisibilityWords = ReturnType<typeof visibilityWordsOf>;

/** In place of the choice, where a party's strip can only be private. */
export const KEPT_OFF_WORDS = {
  hidden: `The organiser took this strip off the party's wall. ${PRIVATE.meaning}`,
  deleted: `The party was deleted, so this strip is private. ${PRIVATE.meaning}`,
};
