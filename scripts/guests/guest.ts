import { randomUUID } from "node:crypto";
import {
  isRefusal,
  AWAY_LIMIT_MS,
  Refusal,
  type Booth,
  type EndReason,
  type Seat,
} from "@booth/protocol";
import {
  createClient,
  type Client,
} from "../../apps/mobile/src/services/client";
import { headlessShoot } from "../../apps/mobile/src/services/shoot/headlessShoot";
import { drawPicture } from "./picture";
import type { Member } from "./roster";

const TITLE = "(practice guest)";

const FAREWELLS: Record<EndReason, string> = {
  archived: "is in the finished strip.",
  expired: "went home: the booth waited too long to fill.",
  host_left: "went home: the host closed the booth.",
  emptied: "went home: the booth closed.",
  left: "left the booth.",
  removed: "was removed by the host.",
  away: "lost the seat while disconnected.",
  stalled: "lost the seat for taking too long.",
};

const isRealPerson = ({ person, left }: Seat) =>
  !left && !person.displayName.endsWith(TITLE);

/** A drawn animal that takes a seat through the app's own services, and shoots with the rest. */
export class PracticeGuest {
  readonly name: string;
  private readonly client: Client;

  constructor(
    baseUrl: string,
    readonly member: Member,
    private readonly say: (line: string) => void,
  ) {
    this.name = `${member.animal.name} ${TITLE}`;
    this.client = createClient({ baseUrl, newId: randomUUID });
  }

  async sit(code: string): Promise<void> {
    await this.signIn();
    this.client.realtime.connect();
    // A run that was killed may have left this account seated somewhere.
    await this.client.booths.join({ code }, { leaveCurrent: true });
    this.say(`${this.name} took a seat.`);
  }

  /** Shoots and locks whenever asked to. Settles when the seat is gone, or it cannot go on. */
  play(): Promise<void> {
    const { credentials, realtime, tracker } = this.client;
    let giveUp: NodeJS.Timeout | undefined;

    return new Promise<void>((resolve, reject) => {
      const follow = (booth: Booth | null) => {
        if (booth && this.isInTheWay(booth)) this.leave().catch(reject);
      };
      tracker.changed.on(follow);
      tracker.ended.on(({ reason }) => {
        this.say(`${this.name} ${FAREWELLS[reason ?? "left"]}`);
        resolve();
      });
      credentials.rejected.on(() => reject(new Refusal("unauthorized")));
      realtime.connection.on((isConnected) => {
        if (isConnected) {
          clearTimeout(giveUp);
          giveUp = undefined;
        } else {
          const failure = new Refusal("offline");
          giveUp ??= setTimeout(reject, AWAY_LIMIT_MS, failure).unref();
        }
      });

      this.shoot(reject);
      if (tracker.booth) follow(tracker.booth);
      else resolve();
    });
  }

  async leave(): Promise<void> {
    if (this.client.tracker.booth) await this.client.booths.leave();
  }

  /** Gives up the seat, the session and the account, as far as the server can be told. */
  async dismiss(): Promise<void> {
    const { accounts, credentials, realtime } = this.client;
    const { token } = credentials;
    if (realtime.isConnected) await this.leave().catch(() => undefined);
    realtime.disconnect();
    if (token) await accounts.signOut(token).catch(() => undefined);
    this.member.release();
  }

  /** A guest cannot confirm a strip, so as Strip Lab's host it steps out and the role moves on. */
  private isInTheWay(booth: Booth): boolean {
    const isHost = booth.hostId === this.client.credentials.userId;
    return !booth.seats.some(isRealPerson) || (booth.state === "lab" && isHost);
  }

  private async signIn(): Promise<void> {
    const { accounts, credentials } = this.client;
    const { animal, email, password } = this.member;
    const { token, account } = await accounts
      .signIn({ email, password })
      .catch((error: unknown) => {
        if (!isRefusal(error, "wrong_password")) throw error;
        return accounts.signUp({ email, password });
      });
    credentials.set({ token, userId: account.id });

    if (account.displayName !== this.name)
      await accounts.saveProfile({ displayName: this.name });
    if (!account.portrait)
      await accounts.savePortrait((await drawPicture(animal)).bytes);
  }

  private shoot(onFailure: (error: unknown) => void): void {
    const { client } = this;
    const session = headlessShoot(client, () =>
      drawPicture(this.member.animal),
    );
    session.changed.on(() => {
      const { hasMissed, camera } = session.snapshot;
      if (hasMissed && camera === "live") session.startOwnCountdown();
    });
    session.camera.taken.on(() => {
      void session.lock().then(() => {
        if (client.tracker.mySeat?.cut) this.say(`${this.name} locked a cut.`);
      });
    });
    session.failed.on((error) => {
      // If someone left meanwhile, the refill brings another countdown.
      const hasMovedOn = isRefusal(error, "booth_moved_on");
      if (!hasMovedOn && client.tracker.booth?.state === "shooting")
        onFailure(error);
    });
  }
}
