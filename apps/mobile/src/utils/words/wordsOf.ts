import { Refusal } from "@booth/protocol";
import { reportError } from "../reportError";

/** What to tell a person about a failure. Only a refusal's own message is written for them, and the rest are reported. */
export function wordsOf(error: unknown): string {
  if (typeof error === "string") return error;
  if (error instanceof Refusal) return error.message;
  reportError(error);
  return "Something went wrong. Try again.";
}
