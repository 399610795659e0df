import type { OperatorCommand } from "./command";

/** In the order that the help lists them. */
export const operatorCommands: OperatorCommand[] = [];
