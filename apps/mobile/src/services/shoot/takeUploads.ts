import { boothApi, Refusal } from "@booth/protocol";
import type { Take, Upload } from "../../types/takes";
import { Signal } from "../../utils/signal";
import type { Http } from "../transport/http";

interface UploadTiming {
  /** The pause before each retry. */
  pausesMs: number[];
  /** A try ends once nothing has moved for this long. */
  stallMs: number;
}
const TIMING: UploadTiming = { pausesMs: [1000, 2000, 4000], stallMs: 20_000 };

const ENDPOINTS = {
  picture: boothApi.uploadPicture,
  voice: boothApi.uploadVoice,
};

interface Job {
  upload: Upload;
  /** Ends the try that is under way. */
  abort?: () => void;
  done: Promise<void>;
}

/** Sends takes to the server. A take's id is in its address, so sending one twice is harmless. */
export class TakeUploads {
  readonly changed = new Signal();
  private readonly jobs = new Map<string, Job>();

  constructor(
    private readonly http: Pick<Http, "call">,
    private readonly timing = TIMING,
  ) {}

  of(take: Take | null | undefined): Upload | undefined {
    return take ? this.jobs.get(take.id)?.upload : undefined;
  }

  /** Resolves once the server has the take. Starts afresh only if the last upload failed. */
  send(boothId: string, take: Take): Promise<void> {
    const known = this.jobs.get(take.id);
    if (known && known.upload.phase !== "failed") return known.done;

    const job: Job = {
      upload: { phase: "sending", sent: 0, isRetry: false },
      done: Promise.resolve(),
    };
    this.jobs.set(take.id, job);
    job.done = this.run(job, boothId, take);
    return job.done;
  }

  /** Stops and forgets every other upload. */
  keepOnly(takes: Take[]): void {
    for (const [id, job] of this.jobs) {
      if (takes.some((take) => take.id === id)) continue;
      this.jobs.delete(id);
      job.abort?.();
    }
  }

  private async run(job: Job, boothId: string, take: Take): Promise<void> {
    const isWanted = () => this.jobs.get(take.id) === job;
    for (let retries = 0; ; retries += 1) {
      const refusal = await this.tryOnce(job, boothId, take, retries > 0);
      if (!refusal) return this.report(job, { phase: "sent" });

      const pauseMs = this.timing.pausesMs[retries];
      const willRetry = refusal.isRetryable && pauseMs !== undefined;
      if (willRetry && isWanted()) {
        this.report(job, { phase: "sending", sent: 0, isRetry: true });
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
      if (!willRetry || !isWanted()) {
        this.report(job, { phase: "failed", refusal });
        throw refusal;
      }
    }
  }

  private async tryOnce(
    job: Job,
    boothId: string,
    take: Take,
    isRetry: boolean,
  ): Promise<Refusal | null> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    job.abort = abort;

    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (sent: number) => {
      clearTimeout(watchdog);
      watchdog = setTimeout(abort, this.timing.stallMs);
      this.report(job, { phase: "sending", sent, isRetry });
    };
    onProgress(0);

    try {
      await this.http.call(
        ENDPOINTS[take.kind],
        { params: { boothId, takeId: take.id }, body: take.bytes },
        { signal: controller.signal, onProgress },
      );
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    } finally {
      clearTimeout(watchdog);
    }
  }

  private report(job: Job, upload: Upload): void {
    job.upload = upload;
    this.changed.emit();
  }
}
