import { Refusal } from "@booth/protocol";
import type { Logger } from "pino";
import { ZodError } from "zod";

/** What the caller is told of any failure. The cause of one that we did not foresee is logged. */
export function toRefusal(error: unknown, log: Pick<Logger, "error">): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    const field = issue?.path.join(".");
    const isOurWording = issue?.message.endsWith(".");
    return new Refusal(
      "bad_request",
      field && !isOurWording ? `${field}: ${issue?.message}` : issue?.message,
    );
  }
  log.error({ err: error }, "A request failed");
  return new Refusal("internal");
}
