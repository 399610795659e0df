import { once } from "node:events";
import { Worker } from "node:worker_threads";
import {
  decoding,
  open,
  queue,
  queuePictureWork,
  release,
  toBitmap,
  toJpeg,
  within,
} from "../pictures";
import type { BackdropJob, BackdropResult } from "./worker";

/** Twice the model's grid, and more than any cell of a strip shows. */
const SHORT_SIDE = 512;
const QUALITY = 92;
/** Room for 30 booths that shoot at once. Whoever came later would wait longer than the app does. */
const MAX_WAITING = 120;
const ANSWER_WITHIN_MS = 30_000;
const IDLE_MS = 10 * 60_000;

/** Puts people before a backdrop. The model's thread starts with the first, and ends when it is idle. */
export class BackdropMaker {
  private readonly inTurn = queue(1, MAX_WAITING);
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  /** Refuses as `busy` when too many are waiting. */
  make(cut: Uint8Array, colour: string, gone?: AbortSignal) {
    return this.inTurn(async () => {
      gone?.throwIfAborted();
      const room = await queuePictureWork(() =>
        toBitmap(decoding(cut).resize(within(SHORT_SIDE, "outside"))),
      );
      const { picture, doubt } = await this.ask({ picture: room, colour });
      const bytes = await queuePictureWork(() =>
        toJpeg(open(picture), QUALITY),
      );
      release(picture);
      return { bytes, doubt };
    });
  }

  async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }

  /** Loads the model ahead, to spare the first cut that wait. */
  warmUp(): void {
    this.start();
  }

  private start(): Worker {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => void this.stop(), IDLE_MS).unref();
    if (this.worker) return this.worker;

    const file = new URL("backdropWorker.js", import.meta.url);
    const worker = new Worker(file, { execArgv: [], stderr: true });
    // LiteRT says there that it found no GPU, which would break the log's one JSON object a line.
    worker.stderr.resume();
    // A job that is under way reports the error, and the next one starts a new thread.
    worker.on("error", () => this.worker === worker && void this.stop());
    return (this.worker = worker);
  }

  private async ask(job: BackdropJob): Promise<BackdropResult> {
    const worker = this.start();
    worker.postMessage(job, [job.picture.pixels.buffer as ArrayBuffer]);
    try {
      const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
      const answer: unknown[] = await once(worker, "message", { signal });
      return answer[0] as BackdropResult;
    } catch (error) {
      // Its late answer would be taken for the next person's.
      await this.stop();
      throw error;
    }
  }
}
