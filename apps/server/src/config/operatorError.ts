/** Something that the operator can put right. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
