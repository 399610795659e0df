// Real connections, beneath expo/fetch and React Native's own XMLHttpRequest and WebSocket.
import { request, type ClientRequest } from "node:http";
import { buffer } from "node:stream/consumers";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import NodeSocket from "ws";

const { SharedObject } = globalThis.expo;
let events = DeviceEventEmitter;
const emit = (event: string, payload) => events?.emit(event, payload);

const sockets = new Map<number, NodeSocket>();
const requests = new Set<ClientRequest>();
let isReachable = true;

/** The system suspends the app's connections, or gives them back. */
export function setReachable(reachable: boolean): void {
  isReachable = reachable;
  if (reachable) return;
  for (const socket of sockets.values()) socket.terminate();
  if (events) for (const open of requests) open.destroy();
}

function send(url, method, headers, body?: Uint8Array, signal?: AbortSignal) {
  return new Promise<{ status; headers; body: Buffer }>((resolve, reject) => {
    if (!isReachable) throw new Error("The network connection was lost.");
    const options = { method, headers, signal, agent: false };
    const open = request(url, options, (answer) => {
      const { statusCode: status, headers } = answer;
      buffer(answer).then((body) => resolve({ status, headers, body }), reject);
    });
    requests.add(open);
    open
      .on("close", () => requests.delete(open))
      .on("error", reject)
      .end(body && Buffer.from(body));
  });
}

class NativeResponse extends SharedObject {
  answer;
  get status() {
    return this.answer.status;
  }
  get _rawHeaders() {
    return Object.entries(this.answer.headers);
  }
  async text() {
    return this.answer.body.toString();
  }
  async arrayBuffer() {
    return Uint8Array.from(this.answer.body).buffer;
  }
}

class NativeRequest extends SharedObject {
  private readonly aborting = new AbortController();

  constructor(private readonly response: NativeResponse) {
    super();
  }
  async start(url, { method, headers }, body) {
    const { signal } = this.aborting;
    const fields = Object.fromEntries(headers);
    this.response.answer = await send(url, method, fields, body, signal);
  }
  cancel() {
    this.aborting.abort();
  }
}

async function answerXhr(id, { url, method, headers, data }) {
  // Socket.IO's long-polling comes this way too, with text or nothing.
  const body = data.base64
    ? Buffer.from(data.base64, "base64")
    : Buffer.from(data.string ?? "");
  try {
    const answer = await send(url, method, headers, body);
    emit("didSendNetworkData", [id, body.length, body.length]);
    emit("didReceiveNetworkResponse", [id, answer.status, answer.headers, url]);
    emit("didReceiveNetworkData", [id, answer.body.toString()]);
    emit("didCompleteNetworkResponse", [id, null]);
  } catch (error) {
    emit("didCompleteNetworkResponse", [id, error.message, false]);
  }
}

let xhrs = 0;
const Networking = {
  sendRequest: Platform.select({
    ios(query, onId) {
      onId(++xhrs);
      void answerXhr(xhrs, query);
    },
    android(method, url, id, headers, data) {
      void answerXhr(id, {
        url,
        method,
        headers: Object.fromEntries(headers),
        data,
      });
    },
  }),
};

const WebSocketModule = {
  connect(url, protocols, _options, id) {
    // Both platforms name the server itself as the origin.
    const origin = new URL(url).origin.replace(/^ws/, "http");
    const socket = new NodeSocket(url, protocols ?? [], { origin });
    sockets.set(id, socket);
    socket
      .on("open", () =>
        emit("websocketOpen", { id, protocol: socket.protocol }),
      )
      .on("message", (data, isBinary) =>
        emit("websocketMessage", {
          id,
          type: isBinary ? "binary" : "text",
          data: data.toString(isBinary ? "base64" : "utf8"),
        }),
      )
      .on("error", () => undefined)
      .on("close", (code, reason) => {
        sockets.delete(id);
        if (code === 1006) emit("websocketFailed", { id, message: "Lost" });
        else emit("websocketClosed", { id, code, reason: String(reason) });
      });
    if (!isReachable) socket.terminate();
  },
  send: (text, id) => sockets.get(id)?.send(text),
  sendBinary: (base64, id) =>
    sockets.get(id)?.send(Buffer.from(base64, "base64")),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
};

/** The app hears no more, as when it is killed. */
export function endNetwork(): void {
  events = null;
  setReachable(false);
  for (const open of requests)
    open
      .removeAllListeners()
      .on("error", () => {})
      .destroy();
}

export function connectNetwork(): void {
  Object.assign(globalThis.expo.modules.ExpoFetchModule, {
    NativeRequest,
    NativeResponse,
  });
  Object.assign(NativeModules.Networking, Networking);
  Object.assign(NativeModules.WebSocketModule, WebSocketModule);
  // Only for blobs, which the app never asks for.
  NativeModules.BlobModule.removeWebSocketHandler = () => undefined;

  // Metro follows Engine.IO's `browser` field, and jest does not.
  const engine = "../../../../node_modules/engine.io-client/build/cjs";
  for (const file of [
    "globals",
    "transports/websocket",
    "transports/polling-xhr",
  ])
    jest.doMock(`${engine}/${file}.node.js`, () =>
      jest.requireActual(`${engine}/${file}.js`),
    );
}
