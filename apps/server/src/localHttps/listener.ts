import { once } from "node:events";
import { createServer as createHttpServer, type Server } from "node:http";
import { createServer, isIPv6, type AddressInfo, type Socket } from "node:net";
import { createServer as createTlsServer } from "node:tls";
import { isLoopback } from "@booth/protocol";

const TLS_HANDSHAKE = 0x16;
const GREETING_WITHIN_MS = 20_000;

/**
 * One port for both schemes. TLS is decrypted and handed to the app. Plain HTTP is handed over from
 * this computer, where browsers give the camera without a warning, and redirected from any other,
 * since people type an address without its "https://".
 */
export class LocalHttpsListener {
  private readonly early: Socket[] = [];
  // Small writes are clock probes, which must not wait for company.
  private readonly server = createServer({ noDelay: true }, (socket) => {
    // The app ends the sockets that reach it. The others must not hold up a stop.
    socket.unref().on("error", () => socket.destroy());
    this.accept(socket);
  });
  private accept = (socket: Socket): void => void this.early.push(socket);

  /** Gives the port, which the app's settings need before it starts. */
  async listen(host: string, port: number): Promise<number> {
    await once(this.server.listen(port, host).unref(), "listening");
    return (this.server.address() as AddressInfo).port;
  }

  /** Call it again to give new connections another certificate and origin. */
  serve(app: Server, pem: string, origin: string): void {
    const secure = createTlsServer(
      { key: pem, cert: pem, handshakeTimeout: GREETING_WITHIN_MS },
      (socket) => app.emit("connection", socket),
    );
    const redirect = createHttpServer(({ url = "" }, response) => {
      const location = origin + (url.startsWith("/") ? url : "/");
      response.writeHead(307, { location, connection: "close" }).end();
    }).setTimeout(GREETING_WITHIN_MS);

    this.accept = (socket) => {
      const giveUp = () => socket.destroy();
      socket.setTimeout(GREETING_WITHIN_MS, giveUp).once("data", (greeting) => {
        socket.setTimeout(0, giveUp).pause().unshift(greeting);
        if (greeting[0] === TLS_HANDSHAKE)
          return void secure.emit("connection", socket);
        (isLoopback(socket.remoteAddress ?? "") ? app : redirect).emit(
          "connection",
          socket,
        );
        socket.resume();
      });
    };
    for (const socket of this.early.splice(0)) this.accept(socket);
  }
}

export const originOf = (host: string, port: number): string =>
  new URL(`https://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
