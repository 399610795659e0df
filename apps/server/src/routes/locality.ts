import type { FastifyRequest } from "fastify";
import { isLoopback } from "../config/loopback";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** A proxy or tunnel on this machine also connects from loopback, but its headers give it away. */
export const isLocalRequest = (request: FastifyRequest): boolean =>
  isLoopback(request.socket.remoteAddress ?? "") &&
  isLoopback(request.hostname) &&
  !Object.keys(request.headers).some((name) => PROXY_HEADER.test(name));
