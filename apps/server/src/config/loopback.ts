import type { IncomingMessage } from "node:http";
import { isLoopback } from "@booth/protocol";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** A proxy or tunnel on this machine also connects from loopback, but its headers give it away. */
export const isLocalRequest = ({ socket, headers }: IncomingMessage): boolean =>
  isLoopback(socket.remoteAddress ?? "") &&
  isLoopback(headers.host?.replace(/:\d+$/, "") ?? "") &&
  !Object.keys(headers).some((name) => PROXY_HEADER.test(name));
