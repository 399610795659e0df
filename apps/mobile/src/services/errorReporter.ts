import { AppError, Refusal, siteApi } from "@booth/protocol";
import type { Http } from "./transport/http";

const MAX_REPORTS = 10;

/** Sends errors that nobody foresaw to our own server's log: each once, and only a few a launch. */
export class ErrorReporter {
  private readonly sent = new Set<string>();

  constructor(
    private readonly http: Http,
    private readonly platform: AppError["platform"],
    /** The names that the app is showing. The server removes what it can recognise by its form. */
    private readonly names: () => (string | null | undefined)[],
  ) {}

  report(error: unknown): void {
    if (!(error instanceof Error) || error instanceof Refusal) return;
    const message = this.names().reduce<string>(
      (text, name) => (name ? text.replaceAll(name, "…") : text),
      error.message,
    );
    const body = {
      platform: this.platform,
      type: AppError.shape.type.catch("Error").parse(error.name),
      message: message.slice(0, 300),
      frames: framesOf(error),
    };
    const key = JSON.stringify(body);
    if (this.sent.has(key) || this.sent.size >= MAX_REPORTS) return;
    this.sent.add(key);
    this.http
      .call(siteApi.reportError, { body }, { inBackground: true })
      // Sent again if it happens again.
      .catch(() => this.sent.delete(key));
  }
}

/** Each engine writes its stack differently. Addresses are left out, since one may hold a code. */
function framesOf({ stack = "", message }: Error): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const name = /^\s*(?:at )?(?:async |new )?([\w$.]{1,60})(?: \(|@)/.exec(
        line,
      )?.[1];
      const file = /[\w.-]{1,60}\.(?:jsbundle|bundle|js)\b/.exec(line)?.[0];
      const place = /(:\d{1,9}:\d{1,9})\)?$/.exec(line)?.[1];
      return place ? `${name ?? "anonymous"} ${file ?? ""}${place}` : [];
    })
    .slice(0, 12);
}
