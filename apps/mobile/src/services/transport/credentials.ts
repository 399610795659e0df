import { Refusal } from "@booth/protocol";
import { Signal } from "../../utils/signal";

/** Who is signed in, for HTTP and the socket alike. */
export class Credentials {
  token: string | null = null;
  userId: string | null = null;
  /** The server no longer accepts the token. */
  readonly rejected = new Signal();
  /** Another token, or none, has replaced the last. */
  readonly replaced = new Signal();

  set(session: { token: string; userId: string } | null): void {
    const before = this.token;
    this.token = session?.token ?? null;
    this.userId = session?.userId ?? null;
    if (this.token !== before) this.replaced.emit();
  }

  /**
   * Fails as `cancelled` the moment that the session ends. Every request passes through here, so no
   * caller ever sees an answer that was meant for an earlier session.
   */
  guard<T>(answer: Promise<T>, onCancel?: () => void): Promise<T> {
    return new Promise((resolve, reject) => {
      const stopListening = this.replaced.on(() => {
        reject(new Refusal("cancelled"));
        onCancel?.();
      });
      void answer.then(resolve, reject).finally(stopListening);
    });
  }

  /** A late 401 for an earlier token must not end the session that followed it. */
  reject(token: string | null): void {
    if (token !== null && token === this.token) this.rejected.emit();
  }
}
