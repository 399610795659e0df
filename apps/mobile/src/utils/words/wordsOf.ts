import { Refusal } from "@booth/protocol";

/** What to tell a person about a failure. Only a refusal's own message is written for them. */
export function wordsOf(error: unknown): string {
  if (typeof error === "string") return error;
  return error instanceof Refusal
    ? error.message
    : "Something went wrong. Try again.";
}
