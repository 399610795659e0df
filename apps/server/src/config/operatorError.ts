/** Something that the operator can put right. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}

/** For a step of starting up that fails when a well-formed setting is wrong. */
export async function blameSetting<T>(
  name: string,
  step: () => T | Promise<T>,
): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof OperatorError || !(error instanceof Error))
      throw error;
    // A host name with several addresses fails with one error for each, and no words of its own.
    const reason =
      error instanceof AggregateError ? String(error.errors[0]) : error.message;
    throw new OperatorError(`${name} can't be used: ${reason}`, {
      cause: error,
    });
  }
}
