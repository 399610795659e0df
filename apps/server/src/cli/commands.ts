import { accountCommands } from "./accountCommands";
import { backupCommands } from "./backupCommands";
import type { OperatorCommand } from "./command";
import { safetyCommands } from "./safetyCommands";

/** In the order that the help lists them. */
export const operatorCommands: OperatorCommand[] = [
  ...safetyCommands,
  ...accountCommands,
  ...backupCommands,
];
