import { CENTRED } from "@booth/protocol";
import { nextDeadline } from "../src/domain/booth/deadlines";
import { openBooth, reduce } from "../src/domain/booth/reduce";
import { snapshotOf } from "../src/domain/booth/snapshot";

export const FOUR = ["ada", "ben", "cleo", "dev"];

const connectionOf = (name, device = "phone") => ({
  id: `${name}-${device}`,
  deviceId: `${name}-${device}`,
  instanceId: "one",
});
const joinerOf = (name, timeZone = "UTC") => ({
  person: { id: name, displayName: name, portrait: null },
  timeZone,
  connection: connectionOf(name),
});

/** Drives the reducer by people's names, with time that moves only when told to. */
export class BoothScript {
  now = Date.UTC(2027, 0, 1, 18);
  booth;

  constructor(host, kind = "private", timeZone = "UTC") {
    const plan = {
      id: host,
      code: "K7M2QX",
      kind,
      frameStyleId: "paper",
      againOf: null,
    };
    this.booth = openBooth(plan, joinerOf(host, timeZone), this.now);
  }

  static full() {
    return new BoothScript("ada").join("ben", "cleo", "dev");
  }

  get view() {
    return snapshotOf(this.booth);
  }

  seat(name) {
    return this.view.seats.find((seat) => seat.person.id === name);
  }

  act(...actions) {
    for (const action of actions)
      this.booth = reduce(this.booth, action, this.now);
    return this;
  }

  /** Like the server, it looks at the booth only when the stored deadline is due. */
  pass(ms) {
    this.now += ms;
    const isDue = (nextDeadline(this.booth) ?? Infinity) <= this.now;
    return isDue ? this.act({ type: "tick" }) : this;
  }

  join(...names) {
    return this.act(
      ...names.map((name) => ({ type: "join", ...joinerOf(name) })),
    );
  }

  resume(name) {
    return this.act({ type: "resume", ...joinerOf(name) });
  }

  leave(...names) {
    return this.act(...names.map((userId) => ({ type: "leave", userId })));
  }

  remove(userId, targetId) {
    return this.act({ type: "remove", userId, targetId });
  }

  attend(userId, device = "phone", takeCamera = false) {
    const connection = connectionOf(userId, device);
    return this.act({ type: "attend", userId, connection, takeCamera });
  }

  drop(name, device = "phone", heardAt = this.now) {
    return this.act({
      type: "drop",
      connectionId: connectionOf(name, device).id,
      heardAt,
    });
  }

  status(userId, status = {}) {
    const connectionId = connectionOf(userId).id;
    return this.act({
      type: "status",
      userId,
      connectionId,
      ready: true,
      progress: "posing",
      attention: "booth",
      ...status,
    });
  }

  ready(...names) {
    for (const name of names) this.status(name);
    return this;
  }

  lookAway(userId, attention = "other_app") {
    return this.status(userId, { ready: false, attention });
  }

  /** A request about the round that stands now. */
  ask(userId, type, more = {}) {
    return this.act({ type, userId, round: this.booth.round, ...more });
  }

  upload(userId, id) {
    const take = {
      kind: "picture",
      id,
      mediaKey: `${id}.jpg`,
      width: 1080,
      height: 1080,
    };
    return this.act({ type: "addTake", userId, take });
  }

  lockTake(userId, pictureId) {
    const cut = { pictureId, voiceId: null, source: "camera", focus: CENTRED };
    return this.act({ type: "lock", userId, cut });
  }

  lock(...names) {
    for (const name of names)
      this.upload(name, `${name}-take`).lockTake(name, `${name}-take`);
    return this;
  }

  confirm(userId, visibility = this.booth.visibilityDraft) {
    return this.act({
      type: "confirm",
      userId,
      visibility,
      stickers: this.booth.stickers,
    });
  }
}
