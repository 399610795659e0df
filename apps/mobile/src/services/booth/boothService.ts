import {
  isRefusal,
  leaveEffectOf,
  Refusal,
  type Booth,
  type BoothKind,
  type BoothMatch,
  type BoothStyle,
  type Command,
  type CommandInput,
  type CommandReply,
  type Ending,
  type Offer,
  type PartyEntry,
  type PoseId,
  type Reaction,
  type ServerPayload,
  type Stickers,
  type Visibility,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { BoothTracker } from "./boothTracker";
import type { Credentials } from "../transport/credentials";
import type { Realtime } from "../transport/realtime";

const SYNC_RETRY_MS = 2000;

const SNAPSHOT_EVENTS = [
  "seat:joined",
  "shoot:start",
  "lab:ready",
  "booth:closed",
  "booth:changed",
] as const;

type SnapshotCommand = {
  [C in Command]: CommandReply<C> extends { booth: Booth } ? C : never;
}[Command];

export interface SeatingOptions extends PartyEntry {
  /** Give up the seat that I hold, if and only if I get the new one. */
  leaveCurrent?: boolean;
}

export const deviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Everything that I can do to a booth. The results, and everyone else's, go to the tracker. */
export class BoothService {
  /** The server has said whether I have a seat. Emits after each reconnect. */
  readonly synced = new Signal();
  readonly offered = new Signal<[Offer | null]>();
  /** A locked cut's preview came with its event. Emits before the snapshot that names it. */
  readonly pictureArrived = new Signal<[path: string, bytes: Uint8Array]>();
  readonly reacted = new Signal<[ServerPayload<"seat:reacted">]>();
  private wantsCamera = true;
  /** Picks out the booth of a seat request that I was told had failed, until the server has synced. */
  private isUnwanted: ((booth: Booth) => boolean) | null = null;

  constructor(
    private readonly realtime: Realtime,
    private readonly tracker: BoothTracker,
    credentials: Credentials,
    private readonly newId: () => string,
  ) {
    // The next person on this device may want that very booth.
    credentials.replaced.on(() => (this.isUnwanted = null));
    realtime.connection.on((isConnected) => {
      if (isConnected) void this.sync();
    });
    for (const event of SNAPSHOT_EVENTS) {
      realtime.on(event, ({ booth }) => this.accept(booth));
    }
    realtime.on("seat:joined", ({ userId }) => {
      // I sat down on another device; this one counts as present too.
      if (userId === tracker.mySeat?.person.id && !this.holdsCamera)
        void this.sync();
    });
    tracker.changed.on((booth, previous) => this.followMove(booth, previous));
    realtime.on("seat:left", ({ booth, reason }) => this.accept(booth, reason));
    realtime.on("cut:locked", ({ booth, seatIndex, preview }) => {
      const cut = booth.seats.find(({ index }) => index === seatIndex)?.cut;
      if (cut && preview) this.pictureArrived.emit(cut.preview, preview);
      this.accept(booth);
    });
    realtime.on("visibility:changed", (change) => {
      if ("booth" in change) this.accept(change.booth);
    });
    realtime.on("seat:reacted", (reacted) => {
      if (reacted.boothId === tracker.booth?.id) this.reacted.emit(reacted);
    });
    realtime.on("booth:offered", (offer) => this.offered.emit(offer));
    realtime.on("offer:ended", () => void this.sync());
  }

  /** False only while another of my devices has the camera. */
  get holdsCamera(): boolean {
    const holder = this.tracker.mySeat?.cameraDeviceId;
    return !holder || holder === this.realtime.deviceId;
  }

  /** Says that this is the device in use. Connecting for the first time says so too. */
  takeCamera(): Promise<void> {
    this.wantsCamera = true;
    return this.sync();
  }

  open(kind: BoothKind, frameStyleId: string, options: SeatingOptions = {}) {
    const boothId = this.newId();
    const input = { boothId, kind, frameStyleId, ...this.seating(options) };
    return this.askForSeat("booth:open", input, ({ id }) => id === boothId);
  }

  join(to: CommandInput<"booth:join">["to"], options: SeatingOptions = {}) {
    const heldId = this.tracker.booth?.id ?? "";
    return this.askForSeat(
      "booth:join",
      { to, ...this.seating(options) },
      ({ id, code, party }) => {
        if ("boothId" in to) return to.boothId === id;
        // A party chooses the booth, so any new seat there is the one.
        const isNewAtParty =
          !!party && id !== heldId && !party.formerIds.includes(heldId);
        if ("partyId" in to) return isNewAtParty && party.id === to.partyId;
        return (
          to.code.toUpperCase().includes(code) ||
          (isNewAtParty && !!options.knowsParty)
        );
      },
    );
  }

  /** The host asks for a party's guests to be dealt in, or makes the booth their own. */
  setDealing(isDealt: boolean) {
    return this.send("booth:dealing", { ...this.here(), isDealt });
  }

  combine({ otherId, movesAlone }: BoothMatch) {
    return this.send("booth:combine", { ...this.here(), otherId, movesAlone });
  }

  sameFourAgain(stripId: string, options: SeatingOptions = {}) {
    const input = { boothId: this.newId(), stripId, ...this.seating(options) };
    return this.askForSeat(
      "booth:again",
      input,
      ({ againOf }) => againOf === stripId,
    );
  }

  reopen(expiredId: string, options: SeatingOptions = {}) {
    const input = {
      boothId: this.newId(),
      expiredId,
      ...this.seating(options),
    };
    return this.askForSeat(
      "booth:reopen",
      input,
      ({ againOf }) => againOf === expiredId,
    );
  }

  async wayBack(boothId: string) {
    return (await this.realtime.request("booth:wayBack", { boothId })).way;
  }

  resume(boothId: string, options: SeatingOptions = {}) {
    const input = { boothId, ...this.seating(options) };
    return this.askForSeat("booth:resume", input, ({ id }) => id === boothId);
  }

  async declineOffer(boothId: string): Promise<void> {
    this.offered.emit(null);
    await this.realtime.request("offer:decline", { boothId });
  }

  async leave(): Promise<void> {
    const { boothId } = this.here();
    await this.realtime.request("booth:leave", {
      boothId,
      leaveEffect: this.leaveEffect,
    });
    this.tracker.end({ boothId, reason: "left" });
  }

  addPracticeGuests() {
    return this.send("booth:practise", this.here());
  }

  removeGuest(userId: string) {
    return this.send("seat:remove", { ...this.here(), userId });
  }

  freeSeat(userId: string) {
    return this.send("seat:free", { ...this.here(), userId });
  }

  reportStatus(status: Omit<CommandInput<"seat:status">, "boothId">) {
    return this.send("seat:status", { ...this.here(), ...status });
  }

  async react(reaction: Reaction): Promise<void> {
    await this.realtime.request("seat:react", { ...this.here(), reaction });
  }

  choosePose(poseId: PoseId | null) {
    return this.send("shoot:pose", { ...this.here(), poseId });
  }

  startNow() {
    return this.send("shoot:now", this.thisRound());
  }

  wait() {
    return this.send("shoot:wait", this.thisRound());
  }

  ready() {
    return this.send("shoot:ready", this.here());
  }

  sitOut(sitsOut: boolean) {
    return this.send("shoot:sitOut", { ...this.here(), sitsOut });
  }

  shootAgain() {
    return this.send("shoot:again", this.thisRound());
  }

  changeStyle(style: Partial<BoothStyle>) {
    return this.send("booth:style", { ...this.here(), ...style });
  }

  lockCut(cut: Omit<CommandInput<"cut:lock">, "boothId">) {
    return this.send("cut:lock", { ...this.here(), ...cut });
  }

  unlockCut() {
    return this.send("cut:unlock", this.here());
  }

  /** With the booth's id, it can still be sent once the host has confirmed. */
  choose(visibility: Visibility, boothId = this.here().boothId) {
    const timesKeptPrivate = this.tracker.booth?.timesKeptPrivate;
    return this.send("lab:choose", { boothId, visibility, timesKeptPrivate });
  }

  decorate(stickers: Stickers) {
    return this.send("lab:decorate", { ...this.here(), stickers });
  }

  passHosting() {
    return this.send("lab:pass", this.here());
  }

  /** What my screen says that leaving does. The booth may have changed by the time the server hears. */
  private get leaveEffect() {
    const { booth, mySeat } = this.tracker;
    return booth && mySeat ? leaveEffectOf(booth, mySeat.person.id) : undefined;
  }

  /** The server has moved me to another of a party's booths, where this device has yet to count as present. */
  private followMove(booth: Booth | null, previous: Booth | null): void {
    if (
      !previous ||
      booth?.id === previous.id ||
      !booth?.party?.formerIds.includes(previous.id)
    )
      return;
    const { deviceId } = this.realtime;
    this.wantsCamera ||= previous.seats.some(
      (seat) => seat.cameraDeviceId === deviceId,
    );
    void this.sync();
  }

  private seating(options: SeatingOptions) {
    return {
      ...options,
      leaveEffect: this.leaveEffect,
      timeZone: deviceTimeZone(),
    };
  }

  private here(): { boothId: string } {
    const { booth } = this.tracker;
    if (!booth) throw new Refusal("no_such_booth");
    return { boothId: booth.id };
  }

  private thisRound() {
    return { ...this.here(), round: this.tracker.booth?.round ?? 0 };
  }

  private async send<C extends SnapshotCommand>(
    command: C,
    input: CommandInput<C>,
  ): Promise<Booth> {
    const { booth } = await this.realtime.request<SnapshotCommand>(
      command,
      input,
    );
    this.accept(booth);
    return booth;
  }

  /** The server may have seated me though its answer was lost. The next sync gives that seat up. */
  private async askForSeat<C extends SnapshotCommand>(
    command: C,
    input: CommandInput<C> & SeatingOptions,
    isAskedFor: (booth: Booth) => boolean,
  ): Promise<Booth> {
    this.isUnwanted = null;
    try {
      return await this.send(command, input);
    } catch (error) {
      if (!isRefusal(error, "offline")) throw error;
      const { booth } = this.tracker;
      if (booth && isAskedFor(booth)) return booth;
      if (input.leaveCurrent) {
        // The old seat may be gone for good, so this cannot be called off: the new one is kept.
        void this.realtime.wake();
        throw error;
      }
      this.isUnwanted = isAskedFor;
      void this.sync();
      throw new Refusal(
        "offline",
        "The server didn't answer, so that was called off. Try again.",
      );
    }
  }

  private accept(booth: Booth, reason?: Ending["reason"]): void {
    if (!this.isUnwanted?.(booth)) this.tracker.accept(booth, reason);
  }

  private async fetchSeat(takeCamera: boolean) {
    const { realtime, tracker, isUnwanted } = this;
    const { lastBoothId } = tracker;
    const reply = await realtime.request("booth:sync", {
      lastBoothId,
      takeCamera,
    });
    // Only a sync that was sent after the failure can tell how that request ended.
    if (isUnwanted !== this.isUnwanted) return reply;
    if (reply.booth && isUnwanted?.(reply.booth)) {
      await realtime.request("booth:leave", { boothId: reply.booth.id });
      reply.booth = null;
    }
    this.isUnwanted = null;
    return reply;
  }

  private async sync(): Promise<void> {
    const { realtime, tracker } = this;
    if (!realtime.isConnected) return;
    const takeCamera = this.wantsCamera;
    const reply = await this.fetchSeat(takeCamera).catch(() => null);
    if (!reply) {
      // Until a sync gets through, the server counts this device as away.
      if (realtime.isConnected)
        setTimeout(() => void this.sync(), SYNC_RETRY_MS);
      return;
    }
    if (takeCamera) this.wantsCamera = false;
    if (reply.booth) this.accept(reply.booth);
    if (reply.ending) tracker.end(reply.ending);
    this.offered.emit(reply.offer);
    this.synced.emit();
  }
}
