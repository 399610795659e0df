import { transactionsOn } from "../db/postgres/locks";
import type { Db } from "../db/tables";
import { BlockRepository } from "./blockRepository";
import { BoothRepository } from "./boothRepository";
import { CountRepository } from "./countRepository";
import { IdentityRepository } from "./identityRepository";
import { InstanceRepository } from "./instanceRepository";
import { LobbyRepository } from "./lobbyRepository";
import { MediaKeyRepository } from "./mediaKeyRepository";
import { MergeRepository } from "./mergeRepository";
import { OfferRepository } from "./offerRepository";
import { OwnershipRepository } from "./ownershipRepository";
import { OutboxRepository } from "./outboxRepository";
import { PartyGuestRepository } from "./partyGuestRepository";
import { PartyRepository } from "./partyRepository";
import { ReportRepository } from "./reportRepository";
import { SessionRepository } from "./sessionRepository";
import { StripRepository } from "./stripRepository";
import { OneTimeSecretRepository } from "./oneTimeSecretRepository";
import { TryRepository } from "./tryRepository";
import { UserRepository } from "./userRepository";
import { WalletRepository } from "./walletRepository";

const repositoriesOn = (db: Db) => ({
  blocks: new BlockRepository(db),
  booths: new BoothRepository(db),
  counts: new CountRepository(db),
  identities: new IdentityRepository(db),
  instances: new InstanceRepository(db),
  lobby: new LobbyRepository(db),
  mediaKeys: new MediaKeyRepository(db),
  merges: new MergeRepository(db),
  offers: new OfferRepository(db),
  ownerships: new OwnershipRepository(db),
  outbox: new OutboxRepository(db),
  parties: new PartyRepository(db),
  partyGuests: new PartyGuestRepository(db),
  reports: new ReportRepository(db),
  sessions: new SessionRepository(db),
  strips: new StripRepository(db),
  oneTimeSecrets: new OneTimeSecretRepository(db),
  tries: new TryRepository(db),
  users: new UserRepository(db),
  wallets: new WalletRepository(db),
});
export type Repositories = ReturnType<typeof repositoriesOn>;

export interface Store extends Repositories {
  /**
   * SQLite has one connection, so `work` must use only the repositories that it is given. On
   * PostgreSQL it is rolled back and run again if it meets a row that stays locked.
   */
  transaction<T>(work: (repositories: Repositories) => Promise<T>): Promise<T>;
}

export function createStore(db: Db): Store {
  const transact = transactionsOn(db);
  return {
    ...repositoriesOn(db),
    transaction: (work) => transact((trx) => work(repositoriesOn(trx))),
  };
}
