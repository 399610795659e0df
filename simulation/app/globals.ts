import { request, type IncomingMessage } from "node:http";
import { decodeLive } from "@booth/protocol";
import { WebSocket } from "ws";
import type { Tab } from "./tab";

interface FetchOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  signal?: AbortSignal;
}

const fetchOf =
  (tab: Tab) =>
  async (url: string, { body, ...options }: FetchOptions) => {
    const incoming = await new Promise<IncomingMessage>((resolve, reject) =>
      request(url, { ...options, createConnection: tab.connect }, resolve)
        .on("error", reject)
        .end(body),
    );
    const bytes = Buffer.concat((await incoming.toArray()) as Buffer[]);
    return new Response(bytes, { status: incoming.statusCode });
  };

/** The checks hear all that passes through it. */
function webSocketOf(tab: Tab) {
  const { world } = tab.person;
  return function (url: string, protocols?: string[]) {
    const socket = new WebSocket(url, protocols, {
      createConnection: tab.connect as never,
      perMessageDeflate: false,
    });
    socket.on("error", () => undefined);
    if (!protocols) {
      return socket.on("message", (data: Buffer, isBinary) => {
        if (!isBinary) world.tell("receivedText", tab, String(data));
      });
    }
    const tell = (event: "sentLive" | "receivedLive", bytes: Uint8Array) => {
      const message = decodeLive(bytes);
      if (message) world.tell(event, tab, message);
    };
    const send = socket.send.bind(socket);
    socket.send = (bytes: Uint8Array) => {
      tell("sentLive", bytes);
      send(bytes);
    };
    return socket.on("message", (data: ArrayBuffer) =>
      tell("receivedLive", new Uint8Array(data)),
    );
  };
}

/** What a tab's code finds in place of the process's own globals. */
export const GLOBALS: Record<string, (tab: Tab) => unknown> = {
  fetch: fetchOf,
  WebSocket: webSocketOf,
  setTimeout: (tab) => tab.timers.setTimeout,
  setInterval: (tab) => tab.timers.setInterval,
  // The app draws lots only to spread its retries. Without that, a story needs no seed.
  Math: (): unknown => Object.create(Math, { random: { value: () => 0.5 } }),
  // Socket.IO looks here.
  self: (tab) => ({
    WebSocket: webSocketOf(tab),
    setTimeout: tab.timers.setTimeout,
    clearTimeout,
  }),
};
