import { ArrivalService } from "./arrivalService";
import { BoothChanges } from "./boothChanges";
import { BoothService } from "./boothService";
import { ConfirmService } from "./confirmService";
import { CutRemovalService } from "./cutRemovalService";
import type { Dependencies } from "./dependencies";
import { IdentityService } from "./identityService";
import { LimitService } from "./limitService";
import { LobbyService } from "./lobbyService";
import { MediaService } from "./mediaService";
import { MetricsService } from "./metricsService";
import { OrphanService } from "./orphanService";
import { PasswordService } from "./passwordService";
import { PresenceService } from "./presenceService";
import { ProfileService } from "./profileService";
import { ResetService } from "./resetService";
import { SafetyService } from "./safetyService";
import { SessionService } from "./sessionService";
import { SiteService } from "./siteService";
import { SocialService } from "./socialService";
import { StandingService } from "./standingService";
import { StripPress } from "./stripPress";
import { StripService } from "./stripService";
import { TakeService } from "./takeService";
import { TryLimiter } from "./tryLimiter";
import { UpkeepService } from "./upkeepService";
import { WalletService } from "./walletService";

export function createServices(deps: Dependencies) {
  const tries = new TryLimiter(deps);
  const files = new MediaService(deps);
  const sessions = new SessionService(deps);
  const passwords = new PasswordService(deps, sessions, tries);
  const profiles = new ProfileService(deps, files);
  const resets = new ResetService(deps, sessions, tries);
  const identities = new IdentityService(deps, sessions);
  const social = new SocialService(deps, identities, tries);
  const site = new SiteService(deps);
  const wallets = new WalletService(deps);

  const changes = new BoothChanges(deps, files);
  const presence = new PresenceService(deps, changes);
  const booths = new BoothService(deps, changes);
  const arrivals = new ArrivalService(deps, changes, tries);
  const takes = new TakeService(deps, changes, files);
  const lobby = new LobbyService(deps);
  const limits = new LimitService(deps);
  const metrics = new MetricsService(deps, changes);
  const orphans = new OrphanService(deps);

  const press = new StripPress(files);
  const strips = new StripService(deps, files);
  const confirms = new ConfirmService(deps, changes, press, strips);
  const cutRemovals = new CutRemovalService(
    deps,
    changes,
    booths,
    press,
    strips,
  );
  const safety = new SafetyService(deps, files, strips, tries);
  const standings = new StandingService(
    deps,
    sessions,
    booths,
    cutRemovals,
    files,
  );
  const upkeep = new UpkeepService(deps, changes, presence, orphans, standings);

  return {
    arrivals,
    booths,
    changes,
    confirms,
    cutRemovals,
    limits,
    lobby,
    metrics,
    orphans,
    passwords,
    presence,
    profiles,
    resets,
    safety,
    sessions,
    site,
    social,
    standings,
    strips,
    takes,
    upkeep,
    wallets,
  };
}
export type Services = ReturnType<typeof createServices>;
