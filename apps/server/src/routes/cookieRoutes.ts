import { createHash } from "node:crypto";
import { accountApi, Refusal, RESTORABLE_COOKIE } from "@booth/protocol";
import cookie from "@fastify/cookie";
import type { FastifyInstance } from "fastify";
import type { RequestContext } from "../services/runtime/requestContext";
import type { Route } from "./router";

const TOKEN_COOKIE = "nameOnlySession";
/** The longest that Chrome allows. Each visit renews it. */
const LIFE_SECONDS = 400 * 24 * 60 * 60;

/** Tells nothing of the token, and once deleted cannot be made again without it. */
const markOf = (token: string): string =>
  createHash("sha256")
    .update(`${RESTORABLE_COOKIE} ${token}`)
    .digest("base64url");

/**
 * Safari deletes what a page has stored after seven days away, but not a cookie that its server
 * set. Someone with only a name has no other way back to their strips.
 */
export async function cookieRoutes(
  app: FastifyInstance,
  route: Route,
  { services: { sessions }, settings }: RequestContext,
): Promise<void> {
  await app.register(cookie);

  route(accountApi.saveCookie, ({ caller, token, reply }) => {
    if (!caller.isNameOnly) return {};
    const options = {
      maxAge: LIFE_SECONDS,
      sameSite: "strict",
      secure: settings.demandsHttps || reply.request.protocol === "https",
    } as const;
    const { path } = accountApi.restoreFromCookie;
    reply.setCookie(TOKEN_COOKIE, token, { ...options, path, httpOnly: true });
    reply.setCookie(RESTORABLE_COOKIE, markOf(token), {
      ...options,
      path: "/",
      // A page that was opened by a link in a chat must see it too.
      sameSite: "lax",
    });
    return {};
  });

  route(accountApi.restoreFromCookie, ({ reply }) => {
    const { [TOKEN_COOKIE]: token, [RESTORABLE_COOKIE]: mark } =
      reply.request.cookies;
    if (!token || mark !== markOf(token)) throw new Refusal("unauthorized");
    return sessions.restoreNameOnly(token);
  });
}
