import type { Check } from "../types";

/** The operator still has every report on the next day. */
const check: Check = (world) => {
  const notes = new Set<string>();
  return {
    answered({ name, tab: { person }, about, error }) {
      if (name === "Report" && !error && about !== person.name)
        notes.add(`${person.name} about ${about}`);
    },

    async nextDay() {
      for (const {
        note,
      } of await world.server.app.services.safety.openReports())
        notes.delete(note);
      for (const note of notes)
        world.broke(
          "Kept out",
          "A report is kept while it is open",
          `The one by ${note} is gone.`,
        );
    },
  };
};
export default check;
