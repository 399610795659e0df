export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    displayName: string | null;
    portraitId: string | null;
    createdAt: number;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    expiresAt: number;
  };
}
