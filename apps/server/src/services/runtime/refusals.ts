import { Refusal } from "@booth/protocol";
import type { Logger } from "pino";
import { ZodError } from "zod";

/** The codes of failures that pass once the disk, the database or the store is back. */
const OUTAGE_CODE = new RegExp(
  `^(${[
    "ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EMFILE",
    "ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN",
    "SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)",
    // PostgreSQL: connection, resources, shutdown or timeout, I/O, deadlock, and a read-only standby.
    "(08|53|57|58|40)\\w{3}$|25006|25P03|55P03",
    "MEDIA_STORE",
  ].join("|")})`,
);
/** pg gives its own failures no code. */
const OUTAGE_MESSAGE =
  /^Connection terminated|^timeout exceeded|is not queryable$/;
/** PostgreSQL's text cannot hold a NUL. */
const UNSTORABLE_CODE = "22021";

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

  const { code = "", message = "" }: Partial<NodeJS.ErrnoException> =
    error instanceof Error ? error : {};
  if (code === UNSTORABLE_CODE) return new Refusal("bad_request");
  log.error({ err: error }, "A request failed");
  const isOutage = OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
  return new Refusal(isOutage ? "unavailable" : "internal");
}
