import { SeatingService } from "./booth/seatingService";
import { AppErrorService } from "./runtime/appErrorService";
import { BoothChanges } from "./booth/boothChanges";
import { BoothService } from "./booth/boothService";
import { CodeService } from "./booth/codeService";
import { MoveService } from "./booth/moveService";
import { OfferService } from "./booth/offerService";
import { RemovalService } from "./booth/removalService";
import { ConfirmService } from "./strip/confirmService";
import { CutRemovalService } from "./strip/cutRemovalService";
import type { Dependencies } from "./dependencies";
import { HandoverService } from "./account/handoverService";
import { IdentityService } from "./account/identityService";
import { LimitService } from "./runtime/limitService";
import { LobbyService } from "./booth/lobbyService";
import { LockedCutService } from "./booth/lockedCutService";
import { DiskReserve } from "./media/diskReserve";
import { StorageQuota } from "./media/storageQuota";
import { MediaService } from "./media/mediaService";
import { MergeService } from "./account/mergeService";
import { NameOnlyService } from "./account/nameOnlyService";
import { MetricsService } from "./runtime/metricsService";
import { OrphanService } from "./media/orphanService";
import { DealingService } from "./party/dealingService";
import { DownloadService } from "./party/downloadService";
import { GuestService } from "./party/guestService";
import { PartyService } from "./party/partyService";
import { RegroupService } from "./party/regroupService";
import { WallService } from "./party/wallService";
import { PasswordService } from "./account/passwordService";
import { PracticeService } from "./booth/practiceService";
import { PresenceService } from "./booth/presenceService";
import { ProfileService } from "./account/profileService";
import { ReactionService } from "./booth/reactionService";
import { ResetService } from "./account/resetService";
import { SafetyService } from "./account/safetyService";
import { SessionService } from "./account/sessionService";
import { SiteService } from "./account/siteService";
import { SocialService } from "./account/socialService";
import { AccountStatusService } from "./account/accountStatusService";
import { StripPictureService } from "./strip/stripPictureService";
import { StripService } from "./strip/stripService";
import { TakeService } from "./booth/takeService";
import { TryLimiter } from "./runtime/tryLimiter";
import { UploadMemory } from "./runtime/uploadMemory";
import { JobService } from "./runtime/jobService";
import { WalletService } from "./account/walletService";

export function createServices(deps: Dependencies) {
  const tries = new TryLimiter(deps);
  const reserve = new DiskReserve(deps);
  const quota = new StorageQuota(deps, tries, reserve);
  const files = new MediaService(deps, quota);
  const changes = new BoothChanges(deps, files);
  const sessions = new SessionService(deps);
  const passwords = new PasswordService(deps, sessions, tries);
  const profiles = new ProfileService(deps, changes, files);
  const resets = new ResetService(deps, sessions, tries);
  const handovers = new HandoverService(deps, sessions, tries);
  const identities = new IdentityService(deps, sessions);
  const social = new SocialService(deps, identities, tries);
  const site = new SiteService(deps);
  const wallets = new WalletService(deps);

  const presence = new PresenceService(deps, changes);
  const codes = new CodeService(deps, changes, tries);
  const offers = new OfferService(deps, changes);
  const moves = new MoveService(deps, changes, codes);
  const removals = new RemovalService(deps, changes, codes, offers);
  const dealing = new DealingService(deps, moves);
  const seating = new SeatingService(deps, moves, codes, offers, dealing);
  const parties = new PartyService(deps, changes, codes);
  const partyGuests = new GuestService(deps, changes, codes, offers);
  const practice = new PracticeService(deps, changes, codes);
  const takes = new TakeService(deps, changes, files);
  const lobby = new LobbyService(deps);
  const limits = new LimitService(deps);
  const reactions = new ReactionService(deps, limits);
  const metrics = new MetricsService(deps, changes);
  const orphans = new OrphanService(deps);

  const pictures = new StripPictureService(files, quota);
  const strips = new StripService(deps, files);
  const booths = new BoothService(deps, changes, strips);
  const confirms = new ConfirmService(deps, changes, pictures, strips);
  const cutRemovals = new CutRemovalService(
    deps,
    changes,
    booths,
    pictures,
    strips,
  );
  const safety = new SafetyService(
    deps,
    changes,
    removals,
    files,
    strips,
    tries,
  );
  const accountStatus = new AccountStatusService(
    deps,
    sessions,
    booths,
    cutRemovals,
    files,
    parties,
  );
  const nameOnly = new NameOnlyService(
    deps,
    changes,
    codes,
    seating,
    dealing,
    sessions,
    accountStatus,
    tries,
  );
  const merges = new MergeService(
    deps,
    changes,
    removals,
    partyGuests,
    sessions,
    strips,
    files,
  );
  const jobs = new JobService(
    deps,
    changes,
    presence,
    orphans,
    reserve,
    accountStatus,
    nameOnly,
  );

  return {
    appErrors: new AppErrorService(deps, limits),
    seating,
    booths,
    changes,
    codes,
    confirms,
    cutRemovals,
    handovers,
    limits,
    lobby,
    lockedCuts: new LockedCutService(deps, changes, files),
    merges,
    metrics,
    nameOnly,
    offers,
    orphans,
    parties,
    partyGuests,
    regroups: new RegroupService(deps, changes, codes),
    walls: new WallService(deps, strips),
    downloads: new DownloadService(deps, strips),
    passwords,
    practice,
    presence,
    profiles,
    reactions,
    removals,
    resets,
    safety,
    sessions,
    site,
    social,
    accountStatus,
    strips,
    takes,
    uploadMemory: new UploadMemory(deps.settings.limits),
    jobs,
    wallets,
  };
}
export type Services = ReturnType<typeof createServices>;
