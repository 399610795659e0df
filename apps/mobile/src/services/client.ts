import { AccountService } from "./accountService";
import { BoothService } from "./boothService";
import { BoothTracker } from "./boothTracker";
import { ClockService } from "./clockService";
import { Credentials } from "./credentials";
import { CutService } from "./cutService";
import { deviceClock, type DeviceClock } from "./deviceClock";
import { EmulsionService } from "./emulsionService";
import { Http, type Uploader } from "./http";
import { InviteService } from "./inviteService";
import { LobbyService } from "./lobbyService";
import { Realtime } from "./realtime";
import { SafetyService } from "./safetyService";
import { StripService } from "./stripService";
import { Shutter } from "./shutter";
import { StatusReporter } from "./statusReporter";
import { TakeUploads } from "./takeUploads";

export interface ClientOptions {
  baseUrl: string;
  /** A random UUID. */
  newId: () => string;
  uploader?: Uploader;
  device?: DeviceClock;
}

/** The app's services, with no React or device in them: tests, benchmarks and guests run these. */
export function createClient({
  baseUrl,
  newId,
  uploader,
  device = deviceClock,
}: ClientOptions) {
  const credentials = new Credentials();
  const http = new Http(baseUrl, credentials, uploader);
  const realtime = new Realtime(baseUrl, credentials, newId());
  const tracker = new BoothTracker(credentials);
  // Before the booth service, so that a connection's first probe is ahead of its first snapshot.
  const clock = new ClockService(realtime, tracker, device);
  const booths = new BoothService(realtime, tracker, newId);
  const status = new StatusReporter(realtime, booths, tracker, clock);
  const shutter = new Shutter({
    realtime,
    booths,
    tracker,
    clock,
    status,
    device,
  });
  const cuts = new CutService(new TakeUploads(http), booths, tracker, newId);
  const strips = new StripService(http, realtime, tracker);
  const safety = new SafetyService(http);

  return {
    accounts: new AccountService(http),
    booths,
    clock,
    credentials,
    cuts,
    emulsion: new EmulsionService(http),
    http,
    invites: new InviteService(http),
    lobby: new LobbyService(realtime, http),
    realtime,
    shutter,
    safety,
    strips,
    tracker,
  };
}
export type Client = ReturnType<typeof createClient>;
