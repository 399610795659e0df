import type { Account, Ending, Offer, Session } from "@booth/protocol";
import type { ServerCache } from "../../apps/mobile/src/services/cache/serverCache";
import type { Client } from "../../apps/mobile/src/services/client";
import type { ShootSession } from "../../apps/mobile/src/services/shoot/shootSession";
import type {
  BoothRoom,
  Destination,
  RoomNews,
  SeatChoice,
  SeatRequest,
} from "../../apps/mobile/src/types/booth";
import type {
  PartyChoice,
  PartyQuestion,
} from "../../apps/mobile/src/types/party";
import type { sendErrorsTo } from "../../apps/mobile/src/utils/reportError";
import type {
  presentToastsWith,
  showError,
} from "../../apps/mobile/src/utils/toast";

/**
 * What apps/mobile/test/simulatedApp.ts hands over. It is spelt out because the stores' own types
 * lead to React Native's, which clash with Node's.
 */
export interface RunningApp {
  cache: ServerCache;
  client: Client;
  shootSession: ShootSession<never>;
  useBoothStore: {
    getState(): {
      room: BoothRoom | null;
      offer: Offer | null;
      ending: Ending | null;
      news: RoomNews | null;
      conflict: { choose: (choice: SeatChoice) => void } | null;
      partyQuestion: PartyQuestion | null;
      destination: Destination | null;
    };
    setState(change: { destination: null }): void;
    subscribe(listener: () => void): unknown;
  };
  useSessionStore: { getState(): { stage: string; account: Account | null } };
  goTo: (destination: Destination) => void;
  takeSeat: (request: SeatRequest) => Promise<void>;
  sitDown: (code: string, name: string, choice?: PartyChoice) => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  sendErrorsTo: typeof sendErrorsTo;
  presentToastsWith: typeof presentToastsWith;
  showError: typeof showError;
}
