import type { SessionCookie } from "../../../types/account";

/** A phone's keychain does not forget, so it needs no cookie. */
export const sessionCookie: SessionCookie | null = null;
