import { once } from "node:events";
import { PassThrough, type Readable } from "node:stream";
import { ZipFile } from "yazl";

export interface ZipEntry {
  name: string;
  modifiedAt: number;
  bytes: Uint8Array;
}

/** Asks for each entry only as fast as the ZIP is read. It compresses nothing, since it is for JPEGs. */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  output.once("close", () => closed.abort());

  async function fill(): Promise<void> {
    for await (const { name, modifiedAt, bytes } of entries) {
      // yazl would hold a buffer until the end, where a stream gives its bytes up.
      const source = new PassThrough().end(bytes);
      zip.addReadStream(source, name, {
        compress: false,
        mtime: new Date(modifiedAt),
      });
      await once(source, "end", { signal: closed.signal });
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
