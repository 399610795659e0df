import { randomUUID } from "node:crypto";

export interface StoredFile {
  key: string;
  writtenAt: number;
}

/** A file is written once, under a fresh key, before any row names it. */
export interface MediaStore {
  /** Resolves once the file would survive a crash. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array | null>;
  /** Removing a file that is not there is no error. */
  remove(key: string): Promise<void>;
  /** Every picture and voice tag, a page at a time. */
  list(): AsyncIterable<StoredFile[]>;
  /** Rejects if this instance has lost the store, so that it should get no traffic. */
  check(): Promise<void>;
}

/** The store is away, as opposed to one file. Callers are told `unavailable`. */
export class MediaStoreError extends Error {
  readonly code = "MEDIA_STORE";
}

export const newMediaKey = (extension: "jpg" | "m4a"): string =>
  `${randomUUID()}.${extension}`;

export const isMediaKey = (name: string): boolean =>
  /^[\da-f-]{36}\.(jpg|m4a)$/.test(name);

export const contentTypeOf = (key: string): string =>
  key.endsWith(".m4a") ? "audio/mp4" : "image/jpeg";
