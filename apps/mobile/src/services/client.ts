import { BoothService } from "./boothService";
import { BoothTracker } from "./boothTracker";
import { Credentials } from "./credentials";
import { Http, type Uploader } from "./http";
import { Realtime } from "./realtime";

export interface ClientOptions {
  baseUrl: string;
  /** A random UUID. */
  newId: () => string;
  uploader?: Uploader;
}

/** The app's services, with no React or device in them: tests, benchmarks and guests run these. */
export function createClient({ baseUrl, newId, uploader }: ClientOptions) {
  const credentials = new Credentials();
  const http = new Http(baseUrl, credentials, uploader);
  const realtime = new Realtime(baseUrl, credentials, newId());
  const tracker = new BoothTracker(credentials);
  const booths = new BoothService(realtime, tracker, newId);

  return {
    booths,
    credentials,
    http,
    realtime,
    tracker,
  };
}
export type Client = ReturnType<typeof createClient>;
