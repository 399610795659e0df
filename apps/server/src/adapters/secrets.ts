import { createHash, randomBytes } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** Only this is stored, so a copy of the database signs nobody in. It is also PKCE's S256. */
export const hashOf = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

/** A UUID that is the same for every repeat of a request, and no clue to the secret that it comes from. */
export const idFrom = (scopeId: string, secret: string): string =>
  createHash("sha256")
    .update(`${scopeId} ${secret}`)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
