import {
  Bytes,
  RefusalBody,
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
} from "@booth/protocol";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { MediaFile } from "../services/mediaService";
import type { Caller, SessionService } from "../services/sessionService";
import { isLocalRequest } from "./locality";

type Call<E extends Endpoint> = EndpointRequest<E> & {
  caller: E["access"] extends "anyone" ? null : Caller;
  address: string;
  isLocal: boolean;
};
type Result<E extends Endpoint> = E["reply"] extends typeof Bytes
  ? MediaFile
  : EndpointReply<E>;

/** Serves one endpoint of the protocol: checks access, parses the request, shapes the reply. */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Result<E>> | Result<E>,
) => void;

export function createRouter(
  app: FastifyInstance,
  sessions: SessionService,
): Route {
  const callers = new WeakMap<FastifyRequest, Caller>();

  return <E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Promise<Result<E>> | Result<E>,
  ) => {
    const { access } = endpoint;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBytes,
      schema: schemaOf(endpoint),
      // Before the body is read, so that a stranger cannot make us hold one.
      async onRequest(request) {
        if (access === "anyone") return;
        const token = request.headers.authorization?.replace(/^Bearer /i, "");
        callers.set(request, await sessions.authenticate(token ?? "", access));
      },
      async handler(request, reply) {
        const { params, query, body, ip: address } = request;
        const caller = callers.get(request) ?? null;
        const isLocal = isLocalRequest(request);
        // Fastify has parsed each part with the endpoint's own shapes.
        const call = {
          params,
          query,
          body,
          caller,
          address,
          isLocal,
        } as Call<E>;
        const result = await handle(call);

        // Access is checked on every request, so no cache may answer for us.
        reply.header("cache-control", "no-store");
        if (endpoint.reply !== Bytes) return result;
        const { bytes, contentType } = result as MediaFile;
        return reply.type(contentType).send(bytes);
      },
    });
  };
}

function schemaOf({ summary, access, params, query, body, reply }: Endpoint) {
  return {
    summary,
    security: access === "anyone" ? [] : [{ sessionToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(body === Bytes && { consumes: ["application/octet-stream"] }),
    ...(reply === Bytes && { produces: ["image/jpeg", "audio/mp4"] }),
    response: { 200: reply, default: RefusalBody },
  };
}
