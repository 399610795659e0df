import { NOT_AFTER_HEADER, Refusal } from "@booth/protocol";
import type { FastifyInstance } from "fastify";
import type { RequestContext } from "../services/runtime/requestContext";
import { HEALTH_PATH } from "./operations";

/** What every request passes through: the limit for its address, its deadline, the metrics and the log. */
export function addRequestHooks(
  app: FastifyInstance,
  { services, addressOf, pending, clock }: RequestContext,
): void {
  app.addHook("onRequest", (request, reply, done) => {
    if (pending.isStopping) return done(new Refusal("unavailable"));
    pending.begin();
    reply.raw.once("close", pending.end);

    const isAdmitted =
      request.routeOptions.url === HEALTH_PATH ||
      services.limits.admitAddress(addressOf(request.raw));
    done(isAdmitted ? undefined : new Refusal("busy"));
  });

  app.addHook("preHandler", ({ headers }, _, done) => {
    const isLate = clock.now() > Number(headers[NOT_AFTER_HEADER]);
    done(isLate ? new Refusal("too_late") : undefined);
  });

  app.addHook("onResponse", (request, reply, done) => {
    // The route's pattern, never its address, which may hold a code or a token.
    const route = request.routeOptions.url ?? "none";
    const labels = { method: request.method, route, status: reply.statusCode };
    services.metrics.requests.observe(labels, reply.elapsedTime / 1000);
    if (route !== HEALTH_PATH) {
      request.log.info(
        { ...labels, ms: Math.round(reply.elapsedTime) },
        "Request",
      );
    }
    done();
  });
}
