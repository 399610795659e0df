import {
  SOCIAL_CALLBACK_PATH,
  SOCIAL_START_PATH,
  SocialStart,
} from "@booth/protocol";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { RequestContext } from "../services/runtime/requestContext";

const sendOn = (reply: FastifyReply, url: string) =>
  reply.header("cache-control", "no-store").redirect(url);

/** The two steps of social sign-in that a browser visits. Both answer with a redirect. */
export function socialRoutes(
  app: FastifyInstance,
  { services: { social }, addressOf }: RequestContext,
): void {
  app.get<{ Querystring: SocialStart }>(
    SOCIAL_START_PATH,
    {
      schema: { summary: "Go to a sign-in provider", querystring: SocialStart },
    },
    async ({ query, raw }, reply) =>
      sendOn(reply, await social.start(query, addressOf(raw))),
  );
  app.get(
    SOCIAL_CALLBACK_PATH,
    { schema: { summary: "Come back from a sign-in provider" } },
    async ({ url }, reply) =>
      sendOn(reply, await social.finish(url.replace(/^[^?]*/, ""))),
  );
}
