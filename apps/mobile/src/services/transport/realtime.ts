import {
  Acknowledgement,
  CLOCK_PROBE,
  commands,
  Moment,
  Refusal,
  RefusalBody,
  serverEvents,
  type Command,
  type CommandInput,
  type CommandReply,
  type ServerEvent,
  type ServerPayload,
} from "@booth/protocol";
import { io, type Socket } from "socket.io-client";
import { Signal } from "../../utils/signal";
import type { Credentials } from "./credentials";

/** How long a command waits, across reconnects, before the person is told. */
const PATIENCE_MS = 15_000;
const PROBE_TIMEOUT_MS = 4000;
const REDIAL_MS = 1000;

/** The app's one socket. It reconnects with backoff until `disconnect` is called. */
export class Realtime {
  /** Emits true on each connect, and false on each loss or failed attempt. */
  readonly connection = new Signal<[isConnected: boolean]>();
  private readonly socket: Socket;
  private isWanted = false;
  private sentToken: string | null = null;
  private redial: ReturnType<typeof setTimeout> | undefined;

  constructor(
    baseUrl: string,
    private readonly credentials: Credentials,
    readonly deviceId: string,
  ) {
    this.socket = io(baseUrl, {
      transports: ["websocket"],
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: 400,
      reconnectionDelayMax: 5000,
      timeout: 10_000,
      auth: (send) => {
        this.sentToken = credentials.token;
        send({ token: this.sentToken, deviceId });
      },
    });
    this.socket.on("connect", () => this.connection.emit(true));
    this.socket.on("disconnect", () => this.handleLoss());
    this.socket.on("connect_error", (error) => {
      const refusal = RefusalBody.safeParse("data" in error && error.data).data;
      if (refusal?.code === "unauthorized") {
        this.isWanted = this.sentToken !== credentials.token;
        credentials.reject(this.sentToken);
      }
      this.handleLoss();
    });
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
    return Moment.safeParse(answer).data ?? null;
  }

  on<E extends ServerEvent>(
    event: E,
    listener: (payload: ServerPayload<E>) => void,
  ): () => void {
    const name: string = event;
    const receive = (payload: unknown) =>
      listener(serverEvents[event].parse(payload) as ServerPayload<E>);
    this.socket.on(name, receive);
    return () => void this.socket.off(name, receive);
  }

  request<C extends Command>(
    command: C,
    input: CommandInput<C>,
  ): Promise<CommandReply<C>> {
    return this.credentials.guard(this.insist(command, input));
  }

  /** Every command is safe to repeat, so one whose answer is lost is sent again. */
  private async insist<C extends Command>(
    command: C,
    input: CommandInput<C>,
  ): Promise<CommandReply<C>> {
    const { token } = this.credentials;
    const giveUpAt = performance.now() + PATIENCE_MS;
    const timeLeft = () => giveUpAt - performance.now();

    while (
      this.isWanted &&
      token === this.credentials.token &&
      timeLeft() > 0
    ) {
      if (!this.isConnected) {
        await this.nextChange(timeLeft());
        continue;
      }
      const answer = await this.send(timeLeft(), command, input);
      if (answer === undefined) continue;
      const acknowledgement = Acknowledgement.parse(answer);
      if ("error" in acknowledgement) {
        const { code, message } = acknowledgement.error;
        throw new Refusal(code, message);
      }
      return commands[command].reply.parse(
        acknowledgement.reply,
      ) as CommandReply<C>;
    }
    throw new Refusal("offline");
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

  private handleLoss(): void {
    this.connection.emit(false);
    // Socket.IO gives up when the server ends the connection or refuses the handshake.
    if (!this.isWanted || this.socket.active) return;
    clearTimeout(this.redial);
    this.redial = setTimeout(
      () => this.socket.connect(),
      REDIAL_MS * (1 + Math.random()),
    );
  }
}
