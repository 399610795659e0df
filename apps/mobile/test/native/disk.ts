// expo-file-system ships a disk in memory. These read and write it as a native module would.
import { randomUUID } from "node:crypto";

const fileSystem = () => jest.requireActual("expo-file-system");

export function writeFile(uri: string, bytes: Uint8Array): string {
  const file = new (fileSystem().File)(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  return uri;
}

export const readFile = (uri: string): Uint8Array =>
  new (fileSystem().File)(uri).bytesSync();

export const cacheUri = (folder: string, extension: string) =>
  `${fileSystem().Paths.cache.uri}${folder}/${randomUUID()}${extension}`;

/** Every file that the app has. */
export function filesOnDisk(): string[] {
  const { Directory, Paths } = fileSystem();
  const under = (entry) =>
    entry instanceof Directory ? entry.list().flatMap(under) : [entry.uri];
  return [Paths.document, Paths.cache].flatMap(under);
}

export const deleteFile = (uri: string) =>
  new (fileSystem().File)(uri).delete();
