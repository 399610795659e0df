import { Refusal } from "@booth/protocol";
import { runProgram } from "./cli";
import { OperatorError } from "./config/operatorError";

try {
  await runProgram(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal))
    throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
