import { readFile } from "node:fs/promises";
import { extname, join, relative } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";

/** These files carry a hash of their content in their names. */
const HASHED = /^(_expo|assets)[\\/]/;

/** Sends the app's page. `head` is HTML, already escaped, that takes the place of its title. */
export async function sendPage(
  reply: FastifyReply,
  webRoot: string,
  head?: string,
): Promise<FastifyReply> {
  const page = await readFile(join(webRoot, "index.html"), "utf8");
  return reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-cache")
    .send(page.replace(/<title>.*<\/title>/, (title) => head ?? title));
}

/** Serves the web build: its files, and its page for every screen's address. */
export async function webRoutes(
  app: FastifyInstance,
  webRoot: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
    setHeaders(response, file) {
      const hashed = HASHED.test(relative(webRoot, file));
      response.setHeader("vary", "accept-encoding");
      response.setHeader(
        "cache-control",
        hashed ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });

  app.get<{ Params: { "*": string } }>(
    "/*",
    { schema: { hide: true } },
    (request, reply) => {
      const path = request.params["*"];
      const wantsPage = !path || request.headers.accept?.includes("text/html");
      if (path.startsWith("api/")) return reply.callNotFound();
      if (extname(path)) return reply.sendFile(path);
      return wantsPage ? sendPage(reply, webRoot) : reply.callNotFound();
    },
  );
}
