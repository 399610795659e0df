/** What each browser says of local HTTPS, and what to press there. */
export const WAYS_PAST_WARNING = [
  {
    browser: "Safari",
    warning: "This Connection Is Not Private",
    steps: "Show Details, visit this website, Visit Website",
  },
  {
    browser: "Chrome",
    warning: "Your connection is not private",
    steps: "Advanced, Proceed",
  },
  {
    browser: "Firefox",
    warning: "Potential Security Risk Ahead",
    steps: "Advanced, Accept the Risk and Continue",
  },
] as const;
