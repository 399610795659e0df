import { createHash, randomBytes } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** Only this is stored, so a copy of the database signs nobody in. It is also PKCE's S256. */
export const hashOf = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");
