import { CODE_ALPHABET, CODE_LENGTH, type AppError } from "@booth/protocol";
import type { Dependencies } from "../dependencies";
import type { LimitService } from "./limitService";

const INVITE_CODE = new RegExp(`\\b[${CODE_ALPHABET}]{${CODE_LENGTH}}\\b`, "g");

/** Errors that an app met, for the operator's log. Nothing ties one to a person. */
export class AppErrorService {
  constructor(
    private readonly deps: Dependencies,
    private readonly limits: LimitService,
  ) {}

  /** Past the limit a report is dropped in silence, since its sender could do nothing about that. */
  record({ platform, type, message, frames }: AppError, address: string): void {
    if (!this.limits.admitAppError(address)) return;
    // As an `Error`, it has the log remove emails, addresses, tokens and quoted text.
    const err = Object.assign(new Error(message.replace(INVITE_CODE, "…")), {
      name: type,
      stack: frames.map((frame) => `    at ${frame}`).join("\n"),
    });
    this.deps.log.warn({ platform, err }, "An app met an error");
  }
}
