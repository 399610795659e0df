import {
  APP_VERSION,
  CLOCK_PROBE,
  commands,
  Moment,
  readRefusal,
  Refusal,
  serverEvents,
  type Command,
  type CommandInput,
  type CommandReply,
  type ServerEvent,
  type ServerPayload,
} from "@booth/protocol";
import { io, type Socket } from "socket.io-client";
import { z } from "zod";
import { reportError } from "../../utils/reportError";
import { Signal } from "../../utils/signal";
import { unanswered, type Answers } from "./answers";
import type { Credentials } from "./credentials";

/** How long a command waits, across reconnects, before the person is told. */
const PATIENCE_MS = 15_000;
const PROBE_TIMEOUT_MS = 4000;
const REDIAL_MS = 1000;

/** The app sends these by itself. A person is waiting on each of the others. */
const IN_BACKGROUND: Command[] = [
  "booth:sync",
  "booth:wayBack",
  "seat:status",
  "seat:react",
  "shoot:fired",
  "offer:decline",
  "lobby:watch",
  "lobby:unwatch",
];

const Answer = z.object({ error: z.unknown(), reply: z.unknown() }).partial();

/** The app's one socket. It reconnects with backoff until `disconnect` is called. */
export class Realtime {
  /** Emits true on each connect, and false on each loss or failed attempt. */
  readonly connection = new Signal<[isConnected: boolean]>();
  private readonly socket: Socket;
  private isWanted = false;
  private hasFailed = false;
  private isTooOld = false;
  private sentToken: string | null = null;
  private redial: ReturnType<typeof setTimeout> | undefined;

  constructor(
    baseUrl: string,
    private readonly credentials: Credentials,
    private readonly answers: Answers,
    readonly deviceId: string,
  ) {
    this.socket = io(baseUrl, {
      // Long-polling is for networks that block WebSockets.
      transports: ["websocket", "polling"],
      tryAllTransports: true,
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: 400,
      reconnectionDelayMax: 5000,
      timeout: 10_000,
      auth: (send) => {
        this.sentToken = credentials.token;
        send({ token: this.sentToken, deviceId, appVersion: APP_VERSION });
      },
    });
    this.socket.on("connect", () => {
      this.hasFailed = this.isTooOld = false;
      this.connection.emit(true);
    });
    this.socket.on("disconnect", () => this.handleLoss());
    this.socket.on("connect_error", (error) => this.handleFailure(error));
  }

  /** It is wanted, and has dropped or could not connect. False during the first try. */
  get isLost(): boolean {
    return this.hasFailed;
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  connect(): void {
    this.isWanted = true;
    this.socket.connect();
  }

  disconnect(): void {
    this.isWanted = false;
    clearTimeout(this.redial);
    this.socket.disconnect();
    if (this.hasFailed) this.handleLoss();
  }

  /** For a return to the foreground or the network: skips the backoff, or finds a dead link. */
  async wake(): Promise<void> {
    const { id } = this.socket;
    if (this.isConnected && (await this.probe()) !== null) return;
    if (this.isWanted && this.socket.id === id)
      this.socket.disconnect().connect();
  }

  /** The server's time, or null if no answer comes. */
  async probe(): Promise<number | null> {
    if (!this.isConnected) return null;
    const answer = await this.send(PROBE_TIMEOUT_MS, CLOCK_PROBE);
    const serverNow = Moment.safeParse(answer).data ?? null;
    if (serverNow) this.answers.hearTime(serverNow);
    return serverNow;
  }

  on<E extends ServerEvent>(
    event: E,
    listener: (payload: ServerPayload<E>) => void,
  ): () => void {
    const name: string = event;
    const receive = (payload: unknown) => {
      try {
        const shape = serverEvents[event];
        listener(this.answers.read(shape, payload) as ServerPayload<E>);
      } catch (error) {
        // Thrown from here, it would stop the event's other listeners.
        reportError(error);
      }
    };
    this.socket.on(name, receive);
    return () => void this.socket.off(name, receive);
  }

  async request<C extends Command>(
    command: C,
    input: CommandInput<C>,
  ): Promise<CommandReply<C>> {
    const giveUpAt = performance.now() + PATIENCE_MS;
    const send = (notAfter?: number) =>
      this.insist(command, { ...input, notAfter }, giveUpAt);
    const reply = await this.credentials.guard(
      IN_BACKGROUND.includes(command)
        ? send()
        : this.answers.awaitChange(PATIENCE_MS, send),
    );
    return this.answers.read(commands[command].reply, reply) as CommandReply<C>;
  }

  /** Every command is safe to repeat, so one whose answer is lost is sent again. */
  private async insist(
    command: Command,
    input: object,
    giveUpAt: number,
  ): Promise<unknown> {
    const { token } = this.credentials;
    const timeLeft = () => giveUpAt - performance.now();
    let wasSent = false;

    while (
      this.isWanted &&
      token === this.credentials.token &&
      timeLeft() > 0
    ) {
      if (this.isTooOld) throw new Refusal("app_too_old");
      if (!this.isConnected) {
        await this.nextChange(timeLeft());
        continue;
      }
      wasSent = true;
      const answer = await this.send(timeLeft(), command, input);
      if (answer === undefined) continue;
      const { error, reply } = this.answers.read(Answer, answer);
      const refusal = readRefusal(error);
      if (refusal) throw refusal;
      return reply;
    }
    throw wasSent && !IN_BACKGROUND.includes(command)
      ? unanswered()
      : new Refusal("offline");
  }

  /** Undefined if the time runs out or the socket drops first. */
  private send(
    timeoutMs: number,
    event: string,
    ...input: unknown[]
  ): Promise<unknown> {
    return this.socket
      .timeout(timeoutMs)
      .emitWithAck(event, ...input)
      .catch(() => undefined);
  }

  private nextChange(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        stopListening();
        resolve();
      };
      const timer = setTimeout(finish, timeoutMs);
      const stopListening = this.connection.on(finish);
    });
  }

  private handleFailure(error: Error): void {
    const code = readRefusal("data" in error && error.data)?.code;
    if (code === "unauthorized") {
      this.isWanted = this.sentToken !== this.credentials.token;
      this.credentials.reject(this.sentToken);
    }
    this.isTooOld = code === "app_too_old";
    if (this.isTooOld) this.answers.outdated.emit();
    // A network that swallows WebSockets in silence gives no error, so the other way goes first.
    if (error.message === "timeout") this.socket.io.opts.transports?.reverse();
    this.handleLoss();
  }

  private handleLoss(): void {
    this.hasFailed = this.isWanted && !this.isTooOld;
    this.connection.emit(false);
    // Socket.IO gives up when the server ends the connection or refuses the handshake.
    if (!this.hasFailed || this.socket.active) return;
    clearTimeout(this.redial);
    this.redial = setTimeout(
      () => this.socket.connect(),
      REDIAL_MS * (1 + Math.random()),
    );
  }
}
