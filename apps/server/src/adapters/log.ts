import { pino, type DestinationStream, type Logger } from "pino";

/** Libraries quote the input that they choked on, and name emails and addresses. */
const MAY_BE_PRIVATE = /".*"|'.*'|".*|\S+@\S+|\S*[/?]\S+|[\w-]{32,}/gs;

const MAX_MESSAGE = 500;

/** An error's other members hold rows, requests and recipients, so only these are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = "", cause } = error;
  return {
    type: name,
    code: "code" in error ? error.code : undefined,
    message: message.slice(0, MAX_MESSAGE).replace(MAY_BE_PRIVATE, "…"),
    frames: stack.replace(message, "").match(/(?<=^ {4}at ).*/gm),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** One JSON object a line. A request is known by its route, since its address may hold a code. */
export const createLog = (level: string, output: DestinationStream): Logger =>
  pino(
    {
      level,
      formatters: { level: (label) => ({ level: label }) },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describeError,
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    output,
  );
