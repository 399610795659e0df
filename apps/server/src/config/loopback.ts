import type { IncomingMessage } from "node:http";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** Takes a host name or an address, with or without IPv6's brackets. */
export const isLoopback = (host: string): boolean =>
  /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

/** A proxy or tunnel on this machine also connects from loopback, but its headers give it away. */
export const isLocalRequest = ({ socket, headers }: IncomingMessage): boolean =>
  isLoopback(socket.remoteAddress ?? "") &&
  isLoopback(headers.host?.replace(/:\d+$/, "") ?? "") &&
  !Object.keys(headers).some((name) => PROXY_HEADER.test(name));
