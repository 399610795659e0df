import { Refusal } from "@booth/protocol";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Upload, UploadMemory } from "../services/runtime/uploadMemory";

/** Memory set aside for one upload, from before its body is read until the body is let go. */
export class UploadReservation implements Upload {
  readonly bytes: number;
  private isInUse = false;
  private readonly socket;
  /** What the socket had read before this body. */
  private readonly bodyStart: number;

  constructor(
    private readonly memory: UploadMemory,
    readonly userId: string,
    private readonly request: FastifyRequest,
    private readonly reply: FastifyReply,
  ) {
    const { bodyLimit } = request.routeOptions;
    const declared = Number(request.headers["content-length"] ?? bodyLimit);
    this.bytes = Math.min(declared, bodyLimit);
    this.socket = request.raw.socket;
    this.bodyStart = this.socket.bytesRead - request.raw.readableLength;
    memory.reserve(this);

    this.socket.once("close", this.release);
    reply.raw.once("finish", this.release);
    if (this.socket.destroyed) this.release();
  }

  get progress(): number {
    if (this.request.raw.complete) return 1;
    // Chunks' headers are read too, and must not make an unfinished body count as whole.
    const read = Math.min(
      this.socket.bytesRead - this.bodyStart,
      this.bytes - 1,
    );
    return read / this.bytes;
  }

  evict(): void {
    this.request.raw.pause();
    this.release();
    if (!this.reply.sent)
      void this.reply.header("connection", "close").send(new Refusal("busy"));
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
    this.memory.release(this);
  };
}
