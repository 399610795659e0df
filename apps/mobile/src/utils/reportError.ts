// eslint-disable-next-line no-console -- Under Node, where nobody has said where else they go.
let report = (error: unknown): void => console.error(error);

export function sendErrorsTo(reporter: typeof report): void {
  report = reporter;
}

/** For a failure that nobody foresaw, and that the app carries on after. */
export function reportError(error: unknown): void {
  report(error);
}
