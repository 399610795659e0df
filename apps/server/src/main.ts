import { runProgram } from "./cli";
import { OperatorError } from "./config/operatorError";

try {
  await runProgram(process.argv.slice(2));
} catch (error) {
  // A refusal has a code, and so has a failure of the disk, the network or the database.
  const isForeseen =
    error instanceof OperatorError ||
    (error instanceof Error && "code" in error);
  if (!isForeseen) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
