import type { Db } from "../db/connect";
import { BlockRepository } from "./blockRepository";
import { BoothRepository } from "./boothRepository";
import { CensusRepository } from "./censusRepository";
import { IdentityRepository } from "./identityRepository";
import { InstanceRepository } from "./instanceRepository";
import { LobbyRepository } from "./lobbyRepository";
import { MediaKeyRepository } from "./mediaKeyRepository";
import { OfferRepository } from "./offerRepository";
import { OwnershipRepository } from "./ownershipRepository";
import { RelayRepository } from "./relayRepository";
import { ReportRepository } from "./reportRepository";
import { SessionRepository } from "./sessionRepository";
import { StripRepository } from "./stripRepository";
import { TicketRepository } from "./ticketRepository";
import { TryRepository } from "./tryRepository";
import { UserRepository } from "./userRepository";
import { WalletRepository } from "./walletRepository";

const repositoriesOn = (db: Db) => ({
  blocks: new BlockRepository(db),
  booths: new BoothRepository(db),
  census: new CensusRepository(db),
  identities: new IdentityRepository(db),
  instances: new InstanceRepository(db),
  lobby: new LobbyRepository(db),
  mediaKeys: new MediaKeyRepository(db),
  offers: new OfferRepository(db),
  ownerships: new OwnershipRepository(db),
  relay: new RelayRepository(db),
  reports: new ReportRepository(db),
  sessions: new SessionRepository(db),
  strips: new StripRepository(db),
  tickets: new TicketRepository(db),
  tries: new TryRepository(db),
  users: new UserRepository(db),
  wallets: new WalletRepository(db),
});
export type Repositories = ReturnType<typeof repositoriesOn>;

export interface Store extends Repositories {
  /** SQLite has one connection, so `work` must use only the repositories that it is given. */
  transaction<T>(work: (repositories: Repositories) => Promise<T>): Promise<T>;
}

export const createStore = (db: Db): Store => ({
  ...repositoriesOn(db),
  transaction: (work) =>
    db.transaction().execute((trx) => work(repositoriesOn(trx))),
});
