import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

type Direction = "up" | "down";

/** A loopback proxy in front of a server, which a test can break as a network would. */
export class BreakableLink {
  private readonly pairs = new Set<{ sockets: Socket[]; lost: Direction[] }>();
  private isDown = false;
  private readonly server = createServer((near) => this.relay(near));

  private constructor(private port: number) {}

  static async to(url: string): Promise<BreakableLink> {
    const link = new BreakableLink(Number(new URL(url).port));
    await once(link.server.listen(0, "127.0.0.1"), "listening");
    return link;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** The open connections carry nothing more, not even a close. New ones work. */
  silence(...lost: Direction[]): void {
    for (const pair of this.pairs) {
      pair.lost = lost.length > 0 ? lost : ["up", "down"];
    }
  }

  /** Closes the open connections. New ones work. */
  cut(): void {
    for (const { sockets } of this.pairs) {
      for (const socket of sockets) socket.destroy();
    }
    this.pairs.clear();
  }

  /** New connections go to another server, as a load balancer would send them. */
  redirect(url: string): void {
    this.port = Number(new URL(url).port);
  }

  /** While down, new connections are closed at once. */
  setDown(isDown: boolean): void {
    this.isDown = isDown;
  }

  close(): void {
    this.cut();
    this.server.close();
  }

  private relay(near: Socket): void {
    if (this.isDown) {
      near.destroy();
      return;
    }
    const far = connect(this.port, "127.0.0.1");
    const pair = { sockets: [near, far], lost: [] as Direction[] };
    this.pairs.add(pair);

    const carry = (from: Socket, to: Socket, direction: Direction) => {
      const isOpen = () => !pair.lost.includes(direction);
      from.setNoDelay();
      from.on("data", (chunk) => isOpen() && to.write(chunk));
      from.on("close", () => isOpen() && to.end());
      from.on("error", () => from.destroy());
    };
    carry(near, far, "up");
    carry(far, near, "down");
  }
}
