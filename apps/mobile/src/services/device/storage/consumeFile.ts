import { File } from "expo-file-system";

/** Reads a temporary file and deletes it, so that no face or voice is left in a cache folder. */
export async function consumeFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
