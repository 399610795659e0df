import {
  CLOCK_PROBE,
  commands,
  Refusal,
  type Acknowledgement,
  type Command,
  type CommandRequest,
} from "@booth/protocol";
import type { Socket } from "socket.io";
import type { Dependencies } from "../services/dependencies";
import type {
  ConnectedCaller,
  PresenceService,
} from "../services/presenceService";
import { toRefusal } from "../services/refusals";
import type { Handlers } from "./handlers";

const MAX_QUEUED_COMMANDS = 32;

export interface PeerContext extends Pick<Dependencies, "clock" | "log"> {
  handlers: Handlers;
  presence: PresenceService;
  /** On a stop, the next instance to run frees all our connections in one pass. */
  isStopping: boolean;
}

const isCommand = (event: unknown): event is Command =>
  typeof event === "string" && Object.hasOwn(commands, event);

/** One connected device. Its commands run one at a time, in the order sent. */
export class Peer {
  private queue: Promise<void> = Promise.resolve();
  private queued = 0;
  private boothId: string | undefined;
  private heardAt: number;

  constructor(
    private readonly socket: Socket,
    private readonly caller: ConnectedCaller,
    private readonly context: PeerContext,
  ) {
    this.heardAt = context.clock.now();
    socket.conn.on("packet", () => (this.heardAt = context.clock.now()));
    socket.onAny((event: unknown, ...args: unknown[]) =>
      this.receive(event, args),
    );
    socket.on("disconnect", (reason) => this.drop(reason));
  }

  private receive(event: unknown, args: unknown[]): void {
    const last = args.at(-1);
    if (typeof last !== "function") return;
    const acknowledge = last as (reply: Acknowledgement | number) => void;

    if (event === CLOCK_PROBE) {
      acknowledge(this.context.clock.now());
    } else if (!isCommand(event)) {
      acknowledge({
        error: new Refusal("bad_request", "No such command.").toJSON(),
      });
    } else if (this.queued >= MAX_QUEUED_COMMANDS) {
      acknowledge({ error: new Refusal("busy").toJSON() });
    } else {
      this.enqueue(async () => acknowledge(await this.run(event, args[0])));
    }
  }

  private async run<C extends Command>(
    command: C,
    input: unknown,
  ): Promise<Acknowledgement> {
    const { handlers, log } = this.context;
    try {
      const request = commands[command].input.parse(input) as CommandRequest<C>;
      const reply = await handlers[command](this.caller, request, this.socket);
      // Each of these has put this connection into the booth that it returns.
      if (command.startsWith("booth:") && "booth" in reply && reply.booth) {
        this.boothId = reply.booth.id;
      }
      return { reply };
    } catch (error) {
      return { error: toRefusal(error, log).toJSON() };
    }
  }

  private drop(reason: string): void {
    const { clock, presence, isStopping } = this.context;
    if (isStopping) return;
    const heardAt = reason === "ping timeout" ? this.heardAt : clock.now();
    // Queued, so that a join which is still under way is dropped too.
    this.enqueue(async () => {
      const { boothId } = this;
      const connectionId = this.caller.connection.id;
      if (boothId) await presence.drop({ boothId, connectionId, heardAt });
    });
  }

  private enqueue(work: () => Promise<void>): void {
    this.queued += 1;
    this.queue = this.queue.then(work).finally(() => (this.queued -= 1));
  }
}
