import { AccountService } from "./account/accountService";
import { Answers } from "./transport/answers";
import { BoothService } from "./booth/boothService";
import { BoothTracker } from "./booth/boothTracker";
import { ClockService } from "./shoot/clockService";
import { Connectivity } from "./transport/connectivity";
import { Credentials } from "./transport/credentials";
import { CutService } from "./shoot/cutService";
import { deviceClock, type DeviceClock } from "./shoot/deviceClock";
import { EmulsionService } from "./account/emulsionService";
import { Http, type Uploader } from "./transport/http";
import { InviteService } from "./booth/inviteService";
import { PartyService } from "./party/partyService";
import { Realtime } from "./transport/realtime";
import { SafetyService } from "./account/safetyService";
import { StripService } from "./strips/stripService";
import { Shutter } from "./shoot/shutter";
import { StatusReporter } from "./shoot/statusReporter";
import { TakeUploads } from "./shoot/takeUploads";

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
  const answers = new Answers();
  const http = new Http(baseUrl, credentials, answers, uploader);
  const realtime = new Realtime(baseUrl, credentials, answers, newId());
  const tracker = new BoothTracker(credentials);
  // Before the booth service, so that a connection's first probe is ahead of its first snapshot.
  const clock = new ClockService(realtime, tracker, device);
  const booths = new BoothService(realtime, tracker, credentials, newId);
  const status = new StatusReporter(realtime, booths, tracker, clock);
  const shutter = new Shutter({ realtime, booths, tracker, clock, device });
  const cuts = new CutService(
    new TakeUploads(http),
    booths,
    tracker,
    clock,
    newId,
  );
  const strips = new StripService(http, realtime, tracker);
  const safety = new SafetyService(http);

  return {
    accounts: new AccountService(http),
    answers,
    booths,
    clock,
    connectivity: new Connectivity(http, realtime),
    credentials,
    cuts,
    emulsion: new EmulsionService(http),
    http,
    invites: new InviteService(http),
    parties: new PartyService(http),
    realtime,
    shutter,
    safety,
    status,
    strips,
    tracker,
  };
}
export type Client = ReturnType<typeof createClient>;
