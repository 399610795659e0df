import { Signal } from "../../utils/signal";

/** Who is signed in, for HTTP and the socket alike. */
export class Credentials {
  token: string | null = null;
  userId: string | null = null;
  /** The server no longer accepts the token. */
  readonly rejected = new Signal();

  set(session: { token: string; userId: string } | null): void {
    this.token = session?.token ?? null;
    this.userId = session?.userId ?? null;
  }

  /** A late 401 for an earlier token must not end the session that followed it. */
  reject(token: string | null): void {
    if (token !== null && token === this.token) this.rejected.emit();
  }
}
