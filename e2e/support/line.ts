import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

const SOCKS = {
  noAuthentication: Buffer.of(5, 0),
  connected: Buffer.of(5, 0, 0, 1, 0, 0, 0, 0, 0, 0),
};

/**
 * One phone's connection: a SOCKS5 proxy to this machine that can be cut. Playwright's own
 * offline switch leaves WebSockets open.
 */
export async function openLine() {
  const sockets = new Set<Socket>();
  let cut = false;

  function track(socket: Socket) {
    sockets.add(socket);
    socket.setNoDelay();
    socket.on("error", () => socket.destroy());
    return socket.on("close", () => sockets.delete(socket));
  }

  function relay(browser: Socket, request: Buffer) {
    // Chromium always sends the host as text, followed by the port.
    const host = request.subarray(5, -2).toString();
    if (!["127.0.0.1", "localhost"].includes(host)) return browser.destroy();
    const port = request.readUInt16BE(request.length - 2);
    const server = track(connect(port, "127.0.0.1"));
    server.on("error", () => browser.destroy());
    browser.on("close", () => server.destroy());
    server.once("connect", () => {
      browser.write(SOCKS.connected);
      browser.pipe(server).pipe(browser);
    });
  }

  const proxy = createServer((browser) => {
    if (cut) return browser.destroy();
    track(browser).once("data", () => {
      browser.write(SOCKS.noAuthentication);
      browser.once("data", (request) => relay(browser, request));
    });
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  function setCut(value: boolean) {
    cut = value;
    if (cut) for (const socket of sockets) socket.destroy();
  }

  return {
    proxy: {
      server: `socks5://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
      bypass: "<-loopback>",
    },
    setCut,
    close() {
      setCut(true);
      proxy.close();
    },
  };
}
