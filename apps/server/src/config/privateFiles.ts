import { chmodSync, mkdirSync, statSync } from "node:fs";

// The data holds faces, emails and password hashes, so other accounts on the machine stay out.

export function createPrivateFolder(path: string): string {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  return path;
}

/** For what is ours alone. A folder that the operator made may hold other things, so it keeps its mode. */
export function makePrivate(path: string): void {
  const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
  if (mode & 0o077) chmodSync(path, mode & 0o700);
}
