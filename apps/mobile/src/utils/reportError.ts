// eslint-disable-next-line no-console -- Under Node, where nobody has said where else they go.
let report = (error: unknown): void => console.error(error);

/** Returns where they went before. */
export function sendErrorsTo(reporter: typeof report): typeof report {
  const before = report;
  report = reporter;
  return before;
}

/** For a failure that nobody foresaw, and that the app carries on after. */
export function reportError(error: unknown): void {
  report(error);
}
