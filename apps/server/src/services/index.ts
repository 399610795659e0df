import { ArrivalService } from "./arrivalService";
import { BoothChanges } from "./boothChanges";
import { BoothService } from "./boothService";
import type { Dependencies } from "./dependencies";
import { LobbyService } from "./lobbyService";
import { MediaService } from "./mediaService";
import { PasswordService } from "./passwordService";
import { PresenceService } from "./presenceService";
import { ProfileService } from "./profileService";
import { SessionService } from "./sessionService";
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
  const wallets = new WalletService(deps);

  const changes = new BoothChanges(deps, files);
  const presence = new PresenceService(deps, changes);
  const booths = new BoothService(deps, changes);
  const arrivals = new ArrivalService(deps, changes, tries);
  const takes = new TakeService(deps, changes, files);
  const lobby = new LobbyService(deps);
  const upkeep = new UpkeepService(deps, changes, presence);

  return {
    arrivals,
    booths,
    changes,
    lobby,
    passwords,
    presence,
    profiles,
    sessions,
    takes,
    upkeep,
    wallets,
  };
}
export type Services = ReturnType<typeof createServices>;
