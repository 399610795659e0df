/** Turns the server's media paths, which need the session token, into local addresses. */
export interface MediaSource {
  /** The address, if it can be had without waiting. */
  peek(path: string): string | undefined;
  uriOf(path: string): Promise<string>;
}

export type PathTest = (path: string) => boolean;

/** The device's store of downloaded media. It may forget anything at any time. */
export interface MediaCache {
  peek(path: string): string | undefined;
  read(path: string): Promise<string | undefined>;
  /** Returns an address that works at once. */
  write(path: string, bytes: Uint8Array): string;
  remove(isUnwanted: PathTest): void;
  clear(): Promise<void>;
}
