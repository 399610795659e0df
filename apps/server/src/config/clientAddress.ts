import type { IncomingMessage } from "node:http";
import proxyAddress from "@fastify/proxy-addr";
import ipaddr from "ipaddr.js";

/** Whose request it is, for limits. HTTP and sockets share one. */
export type AddressReader = (request: IncomingMessage) => string;

/** `X-Forwarded-For` counts only as far back as the proxies that the operator named. */
export function createAddressReader(trustedProxies: string[]): AddressReader {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return (request) => {
    const text = proxyAddress(request, isTrusted);
    if (!ipaddr.isValid(text)) return request.socket.remoteAddress ?? "";
    const address = ipaddr.process(text);
    // One IPv6 subscriber has a whole /64 to choose from.
    return address instanceof ipaddr.IPv6
      ? `${address.parts
          .slice(0, 4)
          .map((part) => part.toString(16))
          .join(":")}::/64`
      : address.toString();
  };
}
