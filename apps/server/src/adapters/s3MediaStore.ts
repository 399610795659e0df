import { AwsClient } from "aws4fetch";
import type { Settings } from "../config/settings";
import {
  contentTypeOf,
  isMediaKey,
  type MediaStore,
  type StoredFile,
} from "./mediaStore";

const TIMEOUT_MS = 10_000;

type Bucket = NonNullable<Settings["s3"]>;

class StoreError extends Error {
  readonly code = "MEDIA_STORE";
}

/** A folder in a bucket of any S3-compatible store. Phones never reach it themselves. */
export class S3MediaStore implements MediaStore {
  private readonly client: AwsClient;

  constructor(private readonly bucket: Bucket) {
    const { region, accessKeyId, secretAccessKey } = bucket;
    this.client = new AwsClient({
      service: "s3",
      region,
      accessKeyId,
      secretAccessKey,
    });
  }

  async put(key: string, bytes: Uint8Array): Promise<void> {
    await this.send("PUT", this.bucket.prefix + key, {
      body: bytes as Uint8Array<ArrayBuffer>,
      headers: { "content-type": contentTypeOf(key) },
    });
  }

  get(key: string): Promise<Uint8Array | null> {
    return this.send("GET", this.bucket.prefix + key);
  }

  async remove(key: string): Promise<void> {
    await this.send("DELETE", this.bucket.prefix + key);
  }

  async *list(): AsyncIterable<StoredFile[]> {
    const { prefix } = this.bucket;
    const query = new URLSearchParams({
      "list-type": "2",
      delimiter: "/",
      prefix,
    });
    for (;;) {
      const xml = String(await this.send("GET", `?${query}`));
      yield textsOf("Contents", xml)
        .map((entry) => ({
          key: textOf("Key", entry).slice(prefix.length),
          writtenAt: Date.parse(textOf("LastModified", entry)),
        }))
        .filter(({ key }) => isMediaKey(key));
      if (textOf("IsTruncated", xml) !== "true") return;
      query.set("continuation-token", textOf("NextContinuationToken", xml));
    }
  }

  /** The answer's body, or null if there is no such file. */
  private async send(
    method: string,
    path: string,
    init?: RequestInit,
  ): Promise<Buffer | null> {
    const url = `${this.bucket.url}/${path}`;
    const request = await this.client.sign(url, { ...init, method });
    // Given to `fetch` itself: passed through the signed request, it can be collected unfired.
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const { status, body } = await fetch(request, { signal })
      .then(async (response) => ({
        status: response.status,
        body: Buffer.from(await response.arrayBuffer()),
      }))
      .catch((cause: unknown) => {
        throw new StoreError("The store did not answer.", { cause });
      });
    if (status < 300) return body;
    const code = textOf("Code", body.toString());
    if (code === "NoSuchKey" && method !== "PUT") return null;
    throw new StoreError(`The store answered ${status} ${code}.`);
  }
}

// Our keys hold nothing that XML escapes, so a parser would add nothing.
const textsOf = (tag: string, xml: string): string[] =>
  xml.match(new RegExp(`(?<=<${tag}>).*?(?=</${tag}>)`, "gs")) ?? [];

const textOf = (tag: string, xml: string): string => textsOf(tag, xml)[0] ?? "";
