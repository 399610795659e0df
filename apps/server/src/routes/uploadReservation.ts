import type { FastifyReply, FastifyRequest } from "fastify";
import type { LimitService } from "../services/runtime/limitService";

/** Memory set aside for one upload, from before its body is read until the body is let go. */
export class UploadReservation {
  private giveBack: (() => void) | undefined;
  private isInUse = false;
  private readonly socket;

  constructor(
    limits: LimitService,
    userId: string,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    const { bodyLimit } = request.routeOptions;
    const declared = Number(request.headers["content-length"] ?? bodyLimit);
    this.giveBack = limits.reserveUpload(userId, Math.min(declared, bodyLimit));

    this.socket = request.raw.socket;
    this.socket.once("close", this.release);
    reply.raw.once("finish", this.release);
    if (this.socket.destroyed) this.release();
  }

  /** The work holds the body even if its sender hangs up. */
  async holdFor<T>(work: () => Promise<T> | T): Promise<T> {
    this.isInUse = true;
    try {
      return await work();
    } finally {
      this.isInUse = false;
      this.release();
    }
  }

  private readonly release = (): void => {
    if (this.isInUse) return;
    this.socket.off("close", this.release);
    this.giveBack?.();
    this.giveBack = undefined;
  };
}
