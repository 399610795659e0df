import { createLog } from "../adapters/log";
import { assemble } from "../assemble";
import { OperatorError } from "../config/operatorError";
import { readSettings, type Settings } from "../config/settings";
import { OutboxPublisher } from "../services/runtime/outbox";
import { hasDatabase, openStorage } from "../storage";
import { accountCommands } from "./accountCommands";
import { backupCommands } from "./backupCommands";
import type { OperatorCommand } from "./command";
import { safetyCommands } from "./safetyCommands";
import { serve } from "./serve";
import { terminalSafe } from "./terminal";

const PROGRAM = "shared-photo-booth";
/** In the order that the help lists them. */
const operatorCommands = [
  ...safetyCommands,
  ...accountCommands,
  ...backupCommands,
];

const writeLine = (line: string) => void process.stdout.write(`${line}\n`);

/** With no argument it serves. Otherwise it runs one of the operator's subcommands. */
export async function runProgram(args: string[]): Promise<void> {
  if (args.length === 0) {
    const { url } = await serve(readSettings());
    return writeLine(`Shared Photo Booth is at ${url}`);
  }
  if (args[0] === "help" || args.some((arg) => /^(--help|-h)$/.test(arg))) {
    return writeLine(help());
  }
  if (args[0] === "party") {
    if (args.length > 1) throw new OperatorError(`Usage: ${PROGRAM} party`);
    // Loaded late, since its certificate library would slow every other start.
    return (await import("./party")).party(writeLine);
  }
  await runCommand(args, readSettings(), writeLine);
}

export async function runCommand(
  [name = "", ...args]: string[],
  settings: Settings,
  write: (line: string) => void,
): Promise<void> {
  const command = findCommand(name, args);
  if (!command.startsAfresh && !hasDatabase(settings)) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }

  const log = createLog("warn", process.stderr);
  const storage = await openStorage(settings);
  const publisher = new OutboxPublisher();
  const { deps, services } = assemble({
    settings,
    log,
    storage,
    publisher,
    clock: storage.clock,
  });
  const print = (line: string) => write(terminalSafe(line));
  try {
    await command.run({ settings, storage, services, print }, ...args);
  } finally {
    await publisher.send(deps).finally(() => storage.close());
  }
}

function findCommand(name: string, args: string[]): OperatorCommand {
  const command = operatorCommands.find(
    ({ usage }) => usage.split(" ")[0] === name,
  );
  if (!command) {
    throw new OperatorError(
      `There is no command "${terminalSafe(name)}".\n\n${help()}`,
    );
  }
  const words = command.usage.split(" ").slice(1);
  const required = words.filter((word) => !word.startsWith("["));
  if (args.length < required.length || args.length > words.length) {
    throw new OperatorError(`Usage: ${PROGRAM} ${command.usage}`);
  }
  return command;
}

function help(): string {
  const width = Math.max(...operatorCommands.map(({ usage }) => usage.length));
  return [
    `Usage: ${PROGRAM} [COMMAND]`,
    "",
    "With no command, it serves the API and the web app. Settings come from the environment.",
    "With `party`, it serves them over HTTPS to the phones on the local network.",
    "These commands take the server's settings, and work while it runs:",
    "",
    ...operatorCommands.map(
      ({ usage, summary }) => `  ${usage.padEnd(width)}  ${summary}`,
    ),
  ].join("\n");
}
