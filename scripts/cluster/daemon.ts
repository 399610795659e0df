import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout } from "node:timers/promises";

const READY_WITHIN_MS = 120_000;
const OUTPUT_KEPT = 4000;

/** Loopback ports that are free now, and different from each other. */
export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, "127.0.0.1"),
  );
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** A server that runs for as long as the tests do. Its output is shown only if it fails to start. */
export class Daemon {
  private readonly child: ChildProcess;
  private readonly exited: Promise<unknown>;
  output = "";

  constructor(
    private readonly program: string,
    args: string[],
    options: SpawnOptions,
    private readonly stopSignal: NodeJS.Signals,
  ) {
    this.child = spawn(program, args, {
      ...options,
      stdio: ["ignore", "ignore", "pipe"],
    });
    this.child.stderr?.on("data", (chunk: Buffer) => {
      this.output = (this.output + chunk.toString()).slice(-OUTPUT_KEPT);
    });
    this.exited = once(this.child, "exit");
    process.once("exit", () => this.child.kill(stopSignal));
  }

  /** Repeats `attempt` until it succeeds. */
  async waitFor(attempt: () => Promise<unknown>): Promise<void> {
    const giveUpAt = performance.now() + READY_WITHIN_MS;
    for (;;) {
      try {
        await attempt();
        return;
      } catch (cause) {
        if (this.child.exitCode !== null || performance.now() > giveUpAt) {
          throw new Error(`${this.program} did not start:\n${this.output}`, {
            cause,
          });
        }
        await setTimeout(200);
      }
    }
  }

  async stop(): Promise<void> {
    this.child.kill(this.stopSignal);
    await this.exited;
  }
}
