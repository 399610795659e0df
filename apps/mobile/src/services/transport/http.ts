import {
  pathOf,
  Refusal,
  RefusalBody,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
} from "@booth/protocol";
import type { Credentials } from "./credentials";

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const UNREACHED = "The server can't be reached. Check your connection.";

export interface Outgoing {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | Uint8Array | undefined;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (sent: number) => void;
}
export interface Incoming {
  status: number;
  text: string;
}
/** Sends a request whose progress someone is watching, which `fetch` cannot report. */
export type Uploader = (request: Outgoing) => Promise<Incoming>;

export interface CallOptions {
  signal?: AbortSignal;
  onProgress?: Outgoing["onProgress"];
  /** For a request that ends its own session, and whose answer is still wanted. */
  outlivesSession?: boolean;
}

interface Limits {
  timeoutMs: number;
  signal?: AbortSignal;
  ofSession: boolean;
}

interface Parts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

const sendByFetch: Uploader = async ({
  url,
  method,
  headers,
  body,
  signal,
}) => {
  const init = { method, headers, body, signal } as RequestInit;
  const response = await fetch(url, init);
  return { status: response.status, text: await response.text() };
};

/** The app's one HTTP client. Whatever goes wrong, it throws a `Refusal`. */
export class Http {
  constructor(
    readonly baseUrl: string,
    private readonly credentials: Credentials,
    private readonly uploader: Uploader = sendByFetch,
  ) {}

  async call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    { signal, onProgress, outlivesSession }: CallOptions = {},
  ): Promise<EndpointReply<E>> {
    const { params, query = {}, body } = input as Parts;
    const search = Object.entries(query)
      .flatMap(([name, value]) =>
        value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
      )
      .join("&");
    const token = endpoint.access === "anyone" ? null : this.credentials.token;
    const isFile = body instanceof Uint8Array;
    const contentType = isFile
      ? "application/octet-stream"
      : "application/json";

    const send = onProgress ? this.uploader : sendByFetch;
    const timeoutMs = endpoint.maxBytes ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
    const ofSession = token !== null && !outlivesSession;
    const limits = { timeoutMs, signal, ofSession };
    const incoming = await this.within(limits, (signal) =>
      send({
        method: endpoint.method,
        url: this.baseUrl + pathOf(endpoint, params) + (search && `?${search}`),
        headers: {
          ...bearer(token),
          ...(body !== undefined && { "content-type": contentType }),
        },
        body: isFile ? body : JSON.stringify(body),
        signal,
        onProgress,
      }),
    );
    if (incoming.status >= 300) throw this.refusalOf(incoming, token);

    const reply = endpoint.reply.safeParse(parseJson(incoming.text));
    if (reply.success) return reply.data as EndpointReply<E>;
    throw new Refusal("internal", "The server's answer could not be read.");
  }

  /** Fetches a picture or a voice tag by its `MediaPath`. */
  download(path: string): Promise<Uint8Array> {
    const { token } = this.credentials;
    const limits = { timeoutMs: UPLOAD_TIMEOUT_MS, ofSession: true };
    return this.within(limits, async (signal) => {
      const headers = bearer(token);
      const response = await fetch(this.baseUrl + path, { headers, signal });
      if (response.ok) return new Uint8Array(await response.arrayBuffer());
      const { status } = response;
      throw this.refusalOf({ status, text: await response.text() }, token);
    });
  }

  /** Android's HTTP stack never times out by itself, and Hermes lacks `AbortSignal.timeout`. */
  private within<T>(
    { timeoutMs, signal, ofSession }: Limits,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();

    const answer = work(controller.signal).catch((error: unknown) => {
      throw error instanceof Refusal
        ? error
        : new Refusal("offline", UNREACHED);
    });
    return (ofSession ? this.credentials.guard(answer, abort) : answer).finally(
      () => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", abort);
      },
    );
  }

  private refusalOf({ status, text }: Incoming, token: string | null): Refusal {
    const { data } = RefusalBody.safeParse(parseJson(text));
    if (data?.code === "unauthorized") this.credentials.reject(token);
    if (data) return new Refusal(data.code, data.message);
    // Not our words, so a proxy in front of the server has answered.
    return new Refusal(status === 413 ? "too_large" : "unavailable");
  }
}

const bearer = (token: string | null): Record<string, string> =>
  token ? { authorization: `Bearer ${token}` } : {};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
