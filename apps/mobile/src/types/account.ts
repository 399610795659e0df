/** The cookie in which the server keeps a name-only session. A page cannot read the token in it. */
export interface SessionCookie {
  exists(): boolean;
  /** For good, and with no need of the network. */
  disable(): void;
}
