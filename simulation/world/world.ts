import type { Booth } from "@booth/protocol";
import type { Tab } from "../app/tab";
import type {
  Check,
  Events,
  Fault,
  HostedParty,
  Offer,
  Press,
  Watcher,
} from "../types";
import { History } from "./history";
import { Marks } from "./marks";
import { Person } from "./person";
import { Relations } from "./relations";
import { Server } from "./server";
import { Time } from "./time";

export const NAMES = [
  "Ada",
  "Ben",
  "Cleo",
  "Dev",
  "Eve",
  "Finn",
  "Gus",
  "Hana",
  "Ivo",
  "Jo",
];
const SIGNED_OUT = ["Dev", "Eve", "Finn", "Hana", "Jo"];
/** Longer than any fault of a link, and all the app's patience after it. */
const CALM_WITHIN_MS = 180_000;

/** One server and some people, on one fake clock. A process can hold one world at a time. */
export class World {
  readonly time = new Time();
  readonly server = new Server(this);
  readonly history = new History();
  readonly marks = new Marks();
  readonly relations = new Relations();
  readonly people: Person[] = [];
  readonly parties: HostedParty[] = [];
  /** The first breach of each rule. */
  readonly faults: Fault[] = [];
  /** The token of an account that never sits down. */
  strangerToken = "";
  private readonly watchers: Watcher[];
  private ids = 0;

  constructor(checks: Check[]) {
    this.watchers = [this.relations, ...checks.map((check) => check(this))];
  }

  get tabs(): Tab[] {
    return this.people.flatMap((person) => person.tabs);
  }

  async begin(names: string[]): Promise<void> {
    const { server, time } = this;
    await server.start();
    this.strangerToken = (
      await server.signIn(await server.createAccount("Stranger"))
    ).token;
    for (const name of names) {
      const person = new Person(this, name, await server.createAccount(name));
      this.people.push(person);
      await time.pass(0);
      if (!SIGNED_OUT.includes(name)) void person.tab.signIn(person.accountId);
      await time.pass(0);
    }
    await time.pass(200);
  }

  async end(): Promise<void> {
    this.watchers.length = 0;
    try {
      for (const tab of this.tabs) tab.close();
      await this.time.pass(50);
      await this.server.remove();
    } finally {
      this.time.restore();
    }
  }

  readonly newId = (): string =>
    `${(this.ids += 1).toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;

  tokenOf(isWanted: (userId: string | null) => boolean): string | null {
    return (
      this.tabs.find(({ userId }) => isWanted(userId))?.app.client.credentials
        .token ?? null
    );
  }

  /** The token of another of the booth's members. */
  friendsToken({ seats }: Booth, userId: string): string | null {
    return this.tokenOf(
      (id) => id !== userId && seats.some(({ person }) => person.id === id),
    );
  }

  broke(promise: Fault["promise"], rule: string, what: string): void {
    if (!this.faults.some((fault) => fault.rule === rule))
      this.faults.push({ promise, rule, what });
  }

  /** Time stands still until every check has looked. */
  tell<Name extends keyof Events>(name: Name, ...args: Events[Name]): void {
    for (const watcher of this.watchers) {
      const looking = watcher[name]?.(...args);
      if (looking)
        this.time
          .standStillFor(looking)
          .catch((error) => this.tell("crashed", "A check", error));
    }
  }

  /** Does what is offered. Nobody waits for a person's request to be answered. */
  async perform(offer: Offer): Promise<void> {
    const { tab } = offer;
    if (!tab) return void (await offer.run());
    const { room, shoot, userId, isNameOnly: wasNameOnly } = tab;
    const press: Press = {
      ...offer,
      tab,
      room,
      shoot,
      userId,
      wasNameOnly,
      at: Date.now(),
    };
    tab.pending.add(press);
    tab.pressedAt = press.at;
    this.tell("pressed", press);
    void new Promise((resolve) => resolve(offer.run()))
      .catch((error: Error) => tab.app.showError((press.error = error)))
      .then(() => tab.pending.delete(press) && this.tell("answered", press));
  }

  /** Lets every fault run out and every request end. Then the screens must agree with the server. */
  async calmDown(): Promise<void> {
    const giveUpAt = Date.now() + CALM_WITHIN_MS;
    for (let quietTurns = 0; quietTurns < 2 && Date.now() < giveUpAt;) {
      await this.time.pass(300);
      quietTurns = this.tabs.some((tab) => tab.isBusy) ? 0 : quietTurns + 1;
    }
    this.tell("calm");
    await this.time.pass(0);
  }
}
