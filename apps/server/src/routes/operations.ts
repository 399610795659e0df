import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal, RefusalBody } from "@booth/protocol";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Settings } from "../config/settings";
import type { Services } from "../services";

export const HEALTH_PATH = "/health";

/** Instances that share a disk run out of room together, and a proxy must still pass deletions on. */
const HealthQuery = z.object({ reserve: z.literal("ignore").optional() });

const digestOf = (text: string) => createHash("sha256").update(text).digest();

/** What the operator's load balancer and Prometheus ask. */
export function operationRoutes(
  app: FastifyInstance,
  { jobs, metrics }: Services,
  { metricsToken }: Settings,
): void {
  const schema = {
    summary:
      "200 while the database and the media folder take writes and have room, and 503 otherwise",
    querystring: HealthQuery,
    response: { 200: z.object({ ok: z.literal(true) }), default: RefusalBody },
  };
  app.get<{ Querystring: z.infer<typeof HealthQuery> }>(
    HEALTH_PATH,
    { schema },
    ({ query }) => {
      const hasRoom = jobs.hasRoom || query.reserve === "ignore";
      if (!jobs.isHealthy || !hasRoom) throw new Refusal("unavailable");
      return { ok: true };
    },
  );

  app.get("/metrics", { schema: { hide: true } }, async (request, reply) => {
    if (!metricsToken) throw new Refusal("not_found");
    const given = digestOf(request.headers.authorization ?? "");
    if (!timingSafeEqual(given, digestOf(`Bearer ${metricsToken}`))) {
      throw new Refusal(
        "unauthorized",
        "Send METRICS_TOKEN as a bearer token.",
      );
    }
    const { contentType, text } = await metrics.report();
    return reply.type(contentType).send(text);
  });
}
