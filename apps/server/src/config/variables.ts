import { z } from "zod";
import { OperatorError } from "./operatorError";

export type Variables = Record<string, string | undefined>;

/** An empty variable counts as unset. A message never repeats a value, which may be a secret. */
export function parseVariables<Shape extends z.ZodType>(
  shape: Shape,
  variables: Variables,
): z.output<Shape> {
  const trimmed = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = shape.safeParse(Object.fromEntries(trimmed));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) =>
    [...path.slice(0, 1), message].join(" "),
  );
  throw new OperatorError([...new Set(lines)].join("\n"));
}

/** Variables that make sense only as a group: all of them, or null when none is set. */
export function requireTogether<Env, Name extends keyof Env & string>(
  env: Env,
  names: Name[],
): { [N in Name]-?: NonNullable<Env[N]> } | null {
  const given = names.find((name) => env[name] !== undefined);
  if (!given) return null;
  const missing = names.filter((name) => env[name] === undefined);
  if (missing.length > 0) {
    throw new OperatorError(
      `${missing.join(" and ")} must be set, because ${given} is.`,
    );
  }
  return env as { [N in Name]-?: NonNullable<Env[N]> };
}

export function wholeNumber(min: number, max = 1_000_000_000) {
  const error = `must be a whole number from ${min} to ${max}.`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine((value) => value >= min && value <= max, error);
}

const NOT_AN_ORIGIN =
  "must be an address with no path, like https://booth.example.org.";

export const origin = z
  .url({ protocol: /^https?$/, error: NOT_AN_ORIGIN })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, NOT_AN_ORIGIN)
  .transform((url) => url.origin);

const Network = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const isNetwork = (text: string) =>
  Network.safeParse(text).success && !text.endsWith("/0");

export const addressList = z
  .string()
  .transform((text) => text.split(/[\s,]+/))
  .refine(
    (items) => items.every(isNetwork),
    "must list the proxies' addresses or ranges, like loopback,10.0.0.0/8.",
  );
