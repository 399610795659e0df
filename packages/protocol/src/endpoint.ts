import { z } from "zod";

/** One HTTP call, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:name` marks a member of `params`. */
  path: string;
  summary: string;
  /**
   * `account` admits someone who has yet to choose a display name; `person` does not. `registered`
   * also refuses someone with only a name. `screen` takes a party screen's secret as its token.
   */
  access: "anyone" | "screen" | "account" | "person" | "registered";
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON, or `Bytes` for a file. */
  body?: z.ZodType;
  /** The largest body, where that is more than a small JSON object. */
  maxBytes?: number;
  /** A second try would be refused, unless it carries the first one's `REQUEST_KEY_HEADER`. */
  takesRequestKey?: true;
  /** The type of a `Bytes` reply that is no picture or voice tag. */
  produces?: string;
  /** JSON, or `Bytes` for a file. */
  reply: z.ZodType;
}

type Part = "params" | "query" | "body";

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [K in Part & keyof E]: z.input<E[K]>;
};
/** What a handler receives. */
export type EndpointRequest<E extends Endpoint> = {
  [K in Part & keyof E]: z.output<E[K]>;
};
export type EndpointReply<E extends Endpoint> = z.output<E["reply"]>;

export const Bytes = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  "Send the file itself as the body.",
);
export const Done = z.object({});
export const Id = z.uuid();
/** Milliseconds since 1970 on the server's clock. */
export const Moment = z.number();
/** A path on the server. Fetching it takes the session token. */
export const MediaPath = z.string().startsWith("/api/");

/** A request may carry a `Moment` here, after which it is refused as `too_late`. */
export const NOT_AFTER_HEADER = "x-not-after";

/** A random UUID that the caller keeps secret. A repeat with the same one gets the first result. */
export const REQUEST_KEY_HEADER = "idempotency-key";

export const PageQuery = z.object({ cursor: z.string().max(100).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pathOf(
  endpoint: Endpoint,
  params: Record<string, string | number> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
