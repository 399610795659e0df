import {
  NOT_AFTER_HEADER,
  pathOf,
  readRefusal,
  Refusal,
  REQUEST_KEY_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
} from "@booth/protocol";
import { unanswered, type Answers } from "./answers";
import type { Credentials } from "./credentials";

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 60_000;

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
  /** Nobody is waiting to hear whether this change was made. */
  inBackground?: boolean;
  timeoutMs?: number;
  /** The same for each try, at an endpoint that takes one. */
  requestKey?: string;
}

interface Limits {
  timeoutMs: number;
  signal?: AbortSignal;
  ofSession: boolean;
  onTimeout?: () => Refusal;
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
    private readonly answers: Answers,
    private readonly uploader: Uploader = sendByFetch,
  ) {}

  async call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: CallOptions = {},
  ): Promise<EndpointReply<E>> {
    const { method, access, maxBytes } = endpoint;
    const { onProgress, requestKey } = options;
    const { timeoutMs = maxBytes ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS } = options;
    const { params, query = {}, body } = input as Parts;
    const search = Object.entries(query)
      .flatMap(([name, value]) =>
        value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
      )
      .join("&");
    const token = access === "anyone" ? null : this.credentials.token;
    const isFile = body instanceof Uint8Array;
    const contentType = isFile
      ? "application/octet-stream"
      : "application/json";

    const send = async (signal: AbortSignal, notAfter?: number) => {
      const incoming = await (onProgress ? this.uploader : sendByFetch)({
        method,
        url: this.baseUrl + pathOf(endpoint, params) + (search && `?${search}`),
        headers: {
          ...bearer(token),
          ...(body !== undefined && { "content-type": contentType }),
          ...(requestKey && { [REQUEST_KEY_HEADER]: requestKey }),
          ...(notAfter && { [NOT_AFTER_HEADER]: String(notAfter) }),
        },
        body: isFile ? body : JSON.stringify(body),
        signal,
        onProgress,
      });
      const json = parseJson(incoming.text);
      // A hotel's sign-in page answers 200 too.
      if (incoming.status < 300 && json !== undefined) return json;
      throw this.refusalOf(incoming, token);
    };

    // An upload with a progress bar says for itself how it is going, and is safe to repeat.
    const isAwaited = method !== "GET" && !onProgress && !options.inBackground;
    const answer = await this.within(
      {
        timeoutMs,
        signal: options.signal,
        ofSession: token !== null && !options.outlivesSession,
        onTimeout: isAwaited ? unanswered : unreached,
      },
      (signal) =>
        isAwaited
          ? this.answers.awaitChange(timeoutMs, (time) => send(signal, time))
          : send(signal),
    );
    return this.answers.read(endpoint.reply, answer) as EndpointReply<E>;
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
  private async within<T>(
    { timeoutMs, signal, ofSession, onTimeout = unreached }: Limits,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let failure = unreached;
    const timer = setTimeout(() => {
      failure = onTimeout;
      abort();
    }, timeoutMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      const answer = work(controller.signal);
      return await (ofSession ? this.credentials.guard(answer, abort) : answer);
    } catch (error) {
      throw error instanceof Refusal ? error : failure();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  }

  private refusalOf({ status, text }: Incoming, token: string | null): Refusal {
    const refusal = readRefusal(parseJson(text), status);
    if (refusal?.code === "unauthorized") this.credentials.reject(token);
    // If these are not our words, something in front of the server has answered.
    return refusal ?? new Refusal(status === 413 ? "too_large" : "unavailable");
  }
}

const unreached = () =>
  new Refusal("offline", "The server can't be reached. Check your connection.");

const bearer = (token: string | null): Record<string, string> =>
  token ? { authorization: `Bearer ${token}` } : {};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
