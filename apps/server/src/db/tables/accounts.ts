import type { Generated } from "kysely";

export interface AccountTables {
  users: {
    id: string;
    /** An account has an email or a provider. Someone who came by an invite may have only a name. */
    kind: Generated<"account" | "nameOnly">;
    email: string | null;
    /** 1 once a provider or a mailed link has shown that the email is theirs. */
    emailVerified: Generated<number>;
    /** Null for someone who only uses social sign-in. */
    passwordHash: string | null;
    displayName: string | null;
    portraitId: string | null;
    /** The portrait's file in the media store. */
    portraitKey: string | null;
    emulsion: Generated<number>;
    standing: Generated<"active" | "suspended" | "deleting">;
    createdAt: number;
  };
  /** The ids that users had before a merge, which a friend's screen may still show. */
  mergedUsers: { formerId: string; userId: string };
  sessions: {
    tokenHash: string;
    userId: string;
    expiresAt: number;
  };
  /** Who a user is to a sign-in provider. */
  identities: { issuer: string; authSubject: string; userId: string };
  /** Reset links, and the steps of a social sign-in. */
  tickets: {
    hash: string;
    kind: string;
    userId: string | null;
    /** JSON. */
    payload: string;
    expiresAt: number;
  };
}
