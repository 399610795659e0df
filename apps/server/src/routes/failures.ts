import { Refusal } from "@booth/protocol";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { toRefusal } from "../services/runtime/refusals";

/** Every failure leaves as a stable code and words that a person can act on. */
export function sendFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Refusal {
  const refusal = fromFastify(error, request) ?? toRefusal(error, request.log);
  void reply
    .code(refusal.status)
    .type("application/json")
    .send(refusal.toJSON());
  return refusal;
}

function fromFastify(
  { statusCode = 500, message, code }: FastifyError,
  request: FastifyRequest,
): Refusal | undefined {
  if (code === "FST_ERR_VALIDATION") return undefined;
  if (statusCode === 413) {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    const limit =
      kilobytes < 1024 ? `${kilobytes} kB` : `${kilobytes / 1024} MB`;
    return new Refusal(
      "too_large",
      `That is too large. The limit is ${limit}.`,
    );
  }
  return statusCode < 500 ? new Refusal("bad_request", message) : undefined;
}
