import type { Readable } from "node:stream";
import {
  Bytes,
  Id,
  Refusal,
  RefusalBody,
  REQUEST_KEY_HEADER,
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
} from "@booth/protocol";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { isLocalRequest } from "../config/loopback";
import type { RequestContext } from "../services/runtime/requestContext";
import type { MediaFile } from "../services/media/mediaService";
import type { Caller } from "../services/account/sessionService";
import { sendFailure } from "./failures";
import { UploadReservation } from "./uploadReservation";

const KeyHeaders = z.looseObject({ [REQUEST_KEY_HEADER]: Id.optional() });

const secretsOf = ({ headers }: FastifyRequest) => ({
  token: headers.authorization?.replace(/^Bearer /i, "") ?? "",
  requestKey: headers[REQUEST_KEY_HEADER]?.toString(),
});
type Secrets = ReturnType<typeof secretsOf>;

type Call<E extends Endpoint> = EndpointRequest<E> &
  Secrets & {
    /** For cookies. */
    reply: FastifyReply;
    caller: E["access"] extends "anyone" | "screen"
      ? null
      : Caller & { address: string };
    address: string;
    isLocal: boolean;
    /** Fires if the caller hangs up before the answer. */
    gone: AbortSignal;
  };
type Result<E extends Endpoint> = E["reply"] extends typeof Bytes
  ? MediaFile | { bytes: Readable; contentType: string }
  : EndpointReply<E>;

/** For a request that ends its own session: answers its repeat, or throws `refusal` again. */
type Recover<E extends Endpoint> = (
  refusal: unknown,
  secrets: Secrets,
) => Promise<Result<E>>;

/** Serves one endpoint of the protocol: checks access, parses the request, shapes the reply. */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Result<E>> | Result<E>,
  recover?: Recover<E>,
) => void;

export function createRouter(
  app: FastifyInstance,
  { services, addressOf }: RequestContext,
): Route {
  const { sessions, limits, uploadMemory, metrics } = services;
  const callers = new WeakMap<FastifyRequest, Caller>();
  const reservations = new WeakMap<FastifyRequest, UploadReservation>();

  return <E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Promise<Result<E>> | Result<E>,
    recover?: Recover<E>,
  ) => {
    const { access, maxBytes } = endpoint;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: maxBytes,
      schema: schemaOf(endpoint),
      // Before the body is read, so that a stranger cannot make us hold one.
      async onRequest(request, reply) {
        // A screen's handler finds its party by the secret, or refuses.
        if (access === "anyone" || access === "screen") return;
        const secrets = secretsOf(request);
        let caller: Caller;
        try {
          caller = await sessions.authenticate(secrets.token, access);
        } catch (refusal) {
          if (!recover) throw refusal;
          return reply.send(await recover(refusal, secrets));
        }
        if (!limits.admitAccount(caller.userId)) throw new Refusal("busy");
        callers.set(request, caller);
        if (maxBytes)
          reservations.set(
            request,
            new UploadReservation(uploadMemory, caller.userId, request, reply),
          );
      },
      errorHandler(error, request, reply) {
        const { code } = sendFailure(error, request, reply);
        if (maxBytes) metrics.uploadFailures.inc({ code });
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const address = addressOf(request.raw);
        const caller = callers.get(request) ?? null;
        const isLocal = isLocalRequest(request.raw);
        // Fastify has parsed each part with the endpoint's own shapes.
        const call = {
          ...secretsOf(request),
          params,
          query,
          body,
          caller: (caller && { ...caller, address }) as Call<E>["caller"],
          address,
          isLocal,
          reply,
          get gone() {
            return hangUpOf(reply);
          },
        } as Call<E>;
        const reservation = reservations.get(request);
        const result = await (reservation?.holdFor(() => handle(call)) ??
          handle(call));

        // Access is checked on every request, so no cache may answer for us.
        reply.header("cache-control", "no-store");
        if (endpoint.reply !== Bytes) return result;
        const { bytes, contentType } = result as MediaFile;
        return reply.type(contentType).send(bytes);
      },
    });
  };
}

function hangUpOf({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abort = () => controller.abort(new Refusal("too_late"));
  if (raw.destroyed) abort();
  else raw.once("close", abort);
  return controller.signal;
}

function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  reply,
  takesRequestKey,
  produces,
}: Endpoint) {
  const scheme = access === "screen" ? "screenSecret" : "sessionToken";
  return {
    summary,
    security: access === "anyone" ? [] : [{ [scheme]: [] }],
    ...(takesRequestKey && { headers: KeyHeaders }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(body === Bytes && { consumes: ["application/octet-stream"] }),
    ...(reply === Bytes && {
      produces: produces ? [produces] : ["image/jpeg", "audio/mp4"],
    }),
    response: { 200: reply, default: RefusalBody },
  };
}
