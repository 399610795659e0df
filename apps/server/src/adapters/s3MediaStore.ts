import { AwsClient } from "aws4fetch";
import pRetry from "p-retry";
import type { Settings } from "../config/settings";
import {
  contentTypeOf,
  isMediaKey,
  MediaStoreError,
  type MediaStore,
  type StoredFile,
} from "./mediaStore";

const TIMEOUT_MS = 10_000;

type Bucket = NonNullable<Settings["s3"]>;

interface Answer {
  status: number;
  body: Buffer;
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

  /** Every instance loses a bucket at once, and booths still fill without it. */
  check(): Promise<void> {
    return Promise.resolve();
  }

  /** The answer's body, or null if there is no such file. */
  private async send(
    method: string,
    path: string,
    init?: RequestInit,
  ): Promise<Buffer | null> {
    const url = `${this.bucket.url}/${path}`;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    // Stores shed load with a 503, and expect the caller to try again.
    const { status, body } = await pRetry(
      async () => {
        const answer = await this.exchange(url, { ...init, method }, signal);
        if (answer.status >= 500 || answer.status === 429)
          throw failureOf(answer);
        return answer;
      },
      {
        retries: 3,
        minTimeout: 50,
        randomize: true,
        shouldRetry: () => !signal.aborted,
      },
    );
    if (status < 300) return body;
    const isMissing = textOf("Code", body.toString()) === "NoSuchKey";
    if (isMissing && method !== "PUT") return null;
    throw failureOf({ status, body });
  }

  private async exchange(
    url: string,
    init: RequestInit,
    signal: AbortSignal,
  ): Promise<Answer> {
    const request = await this.client.sign(url, init);
    try {
      // Given to `fetch` itself: passed through the signed request, it can be collected unfired.
      const response = await fetch(request, { signal });
      return {
        status: response.status,
        body: Buffer.from(await response.arrayBuffer()),
      };
    } catch (cause) {
      throw new MediaStoreError("The store did not answer.", { cause });
    }
  }
}

const failureOf = ({ status, body }: Answer) =>
  new MediaStoreError(
    `The store answered ${status} ${textOf("Code", body.toString())}.`,
  );

// Our keys hold nothing that XML escapes, so a parser would add nothing.
const textsOf = (tag: string, xml: string): string[] =>
  xml.match(new RegExp(`(?<=<${tag}>).*?(?=</${tag}>)`, "gs")) ?? [];

const textOf = (tag: string, xml: string): string => textsOf(tag, xml)[0] ?? "";
