import {
  CLOCK_PROBE,
  commands,
  Deadline,
  Refusal,
  type Acknowledgement,
  type Command,
  type CommandRequest,
  type RefusalBody,
} from "@booth/protocol";
import type { Socket } from "socket.io";
import type { RequestContext } from "../services/runtime/requestContext";
import type { ConnectedCaller } from "../services/booth/presenceService";
import { toRefusal } from "../services/runtime/refusals";
import type { Handlers } from "./handlers";

export interface PeerContext extends RequestContext {
  handlers: Handlers;
}

const BUSY: { error: RefusalBody } = { error: new Refusal("busy").toJSON() };
const UNKNOWN = {
  error: new Refusal("bad_request", "No such command.").toJSON(),
};

const isCommand = (event: unknown): event is Command =>
  typeof event === "string" && Object.hasOwn(commands, event);

/** One connected device. Its commands run one at a time, in the order sent. */
export class Peer {
  private queue: Promise<void> = Promise.resolve();
  private queued = 0;
  private boothId: string | undefined;
  private heardAt: number;
  private stuckSince: number | undefined;

  constructor(
    private readonly socket: Socket,
    private readonly caller: ConnectedCaller,
    private readonly context: PeerContext,
  ) {
    this.heardAt = context.clock.now();
    socket.conn.on("heartbeat", () => this.hear());
    // A device that polls is seldom reading at the moment that it talks.
    socket.conn.on("flush", () => (this.stuckSince = undefined));
    socket.onAny((event: unknown, ...args: unknown[]) =>
      this.receive(event, args),
    );
    socket.on("disconnect", (reason) => this.drop(reason));
    context.services.metrics.connections.inc();
  }

  /** After events may have been lost: sends the booth as it is, or makes the device ask. */
  async catchUp(): Promise<void> {
    const { boothId, socket, caller, context } = this;
    if (!boothId || !socket.connected) return;
    const booth = await context.services.presence
      .seatedIn(caller, boothId)
      .catch(() => null);
    if (booth) socket.emit("booth:changed", { booth });
    else socket.disconnect(true);
  }

  /** A device that keeps talking and never reads would make us hold all that is sent to it. */
  private hear(): void {
    const { conn } = this.socket;
    const { clock, settings } = this.context;
    const now = (this.heardAt = clock.now());
    if (conn.transport.writable) this.stuckSince = undefined;
    else if (now - (this.stuckSince ??= now) > settings.limits.unreadMs)
      conn.close(true);
  }

  private receive(event: unknown, args: unknown[]): void {
    const { services, settings, pending } = this.context;
    this.hear();
    const last = args.at(-1);
    const acknowledge = (reply: Acknowledgement | number) => {
      if (typeof last === "function") (last as (reply: unknown) => void)(reply);
    };

    if (!services.limits.admitEvent(this.socket.id)) {
      acknowledge(BUSY);
      this.socket.disconnect(true);
    } else if (event === CLOCK_PROBE) {
      acknowledge(this.heardAt);
    } else if (!isCommand(event)) {
      acknowledge(UNKNOWN);
    } else if (this.queued >= settings.limits.queuedCommandsForConnection) {
      acknowledge(BUSY);
    } else if (typeof last === "function" && !pending.isStopping) {
      // During a stop it goes unanswered, so the device sends it again to the next instance.
      this.enqueue(async () => acknowledge(await this.run(event, args[0])));
    }
  }

  private async run<C extends Command>(
    command: C,
    input: unknown,
  ): Promise<Acknowledgement> {
    const { handlers, services, log, clock } = this.context;
    try {
      const notAfter = Deadline.safeParse(input).data?.notAfter ?? Infinity;
      if (clock.now() > notAfter) throw new Refusal("too_late");
      const request = commands[command].input.parse(input) as CommandRequest<C>;
      const reply = await handlers[command](this.caller, request, this.socket);
      // Each of these has put this connection into the booth that it returns.
      if (command.startsWith("booth:") && "booth" in reply && reply.booth) {
        this.boothId = reply.booth.id;
      }
      services.metrics.commands.inc({ command, outcome: "ok" });
      return { reply };
    } catch (error) {
      const refusal = toRefusal(error, log);
      services.metrics.commands.inc({ command, outcome: refusal.code });
      return { error: refusal.toJSON() };
    }
  }

  private drop(reason: string): void {
    const { clock, services, pending } = this.context;
    services.metrics.connections.dec();
    // On a stop, the next instance to run frees all our connections in one pass.
    if (pending.isStopping) return;
    const heardAt = reason === "ping timeout" ? this.heardAt : clock.now();
    // Queued, so that a join which is still under way is dropped too.
    this.enqueue(async () => {
      const { boothId } = this;
      const connectionId = this.caller.connection.id;
      if (boothId)
        await services.presence.drop({ boothId, connectionId, heardAt });
    });
  }

  private enqueue(work: () => Promise<void>): void {
    const { pending } = this.context;
    pending.begin();
    this.queued += 1;
    this.queue = this.queue.then(work).finally(() => {
      this.queued -= 1;
      pending.end();
    });
  }
}
