import { BackdropMaker } from "./adapters/backdrop/backdropMaker";
import { ExpiryClock } from "./adapters/expiryClock";
import { IdentityProvider } from "./adapters/identityProvider";
import { smtpMailer } from "./adapters/mailer";
import { testVerifier } from "./adapters/receiptVerifier";
import { createStore } from "./repositories/store";
import { createServices } from "./services";
import type { Dependencies } from "./services/dependencies";
import type { Storage } from "./storage";

interface Parts extends Pick<
  Dependencies,
  "settings" | "log" | "clock" | "publisher"
> {
  storage: Storage;
}

/** The services and what they depend on, for the server and the operator's commands alike. */
export function assemble({ settings, log, clock, publisher, storage }: Parts) {
  const deps: Dependencies = {
    settings,
    log,
    clock,
    expiryClock: new ExpiryClock(clock),
    publisher,
    store: createStore(storage.db),
    scrub: storage.scrub,
    finishScrub: storage.finishScrub,
    diskSpace: storage.diskSpace,
    media: storage.media,
    backdrops: new BackdropMaker(),
    mailer: settings.mail && smtpMailer(settings.mail),
    providers: settings.providers.map((one) => new IdentityProvider(one)),
    verifiers: [testVerifier],
  };
  return { deps, services: createServices(deps) };
}
