import type { Settings } from "../config/settings";
import type { Services } from "../services";
import type { Storage } from "../storage";

export interface CommandContext {
  settings: Settings;
  storage: Storage;
  /** Their events reach phones through a running server, within a second. */
  services: Services;
  /** Writes one line. Users' text in it cannot move the cursor or start another line. */
  print: (line: string) => void;
}

/** One of the operator's subcommands. It fails by throwing an `OperatorError` or a `Refusal`. */
export interface OperatorCommand {
  /** The name, then a word for each argument, in brackets if optional: `hide STRIP [NOTE]`. */
  usage: string;
  summary: string;
  /** Only such a command may create a database, so that a mistyped `DATA_DIR` is noticed. */
  startsAfresh?: boolean;
  run(context: CommandContext, ...args: string[]): Promise<void>;
}
