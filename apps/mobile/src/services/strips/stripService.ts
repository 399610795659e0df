import {
  boothApi,
  isRefusal,
  stripApi,
  type Booth,
  type Page,
  type Strip,
  type StripPage,
  type StripProof,
  type Visibility,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { BoothTracker } from "../booth/boothTracker";
import type { Http } from "../transport/http";
import type { Realtime } from "../transport/realtime";
import { untilAnswered } from "../transport/repeats";

/** A cover and a print, as base64. With neither, the strip is on plain paper. */
export type Renders = Pick<StripProof, "cover" | "print">;

export class StripService {
  /** The server has described one strip. It may be an older revision than one seen before. */
  readonly seen = new Signal<[Strip]>();
  /** A strip that I can no longer open, or am no longer in. */
  readonly lost = new Signal<[stripId: string]>();

  constructor(
    private readonly http: Http,
    realtime: Realtime,
    private readonly tracker: BoothTracker,
  ) {
    realtime.on("visibility:changed", (change) => {
      if ("strip" in change) this.seen.emit(change.strip);
    });
  }

  /** Archives the booth as the host saw it. */
  async confirm(
    booth: Booth,
    render: () => Promise<Renders>,
    { acceptsLostCuts = false } = {},
  ): Promise<Strip> {
    const params = { stripId: booth.id };
    const { visibilityDraft: visibility, stickers } = booth;
    const body = { ...(await render()), visibility, stickers, acceptsLostCuts };
    const strip = this.report(
      await this.http.call(stripApi.confirm, { params, body }),
    );
    // The socket says so too, but it may be down.
    this.tracker.end({ boothId: booth.id, reason: "archived" });
    return strip;
  }

  rolls(cursor?: string, limit?: number): Promise<StripPage> {
    return this.http.call(stripApi.rolls, { query: { cursor, limit } });
  }

  archive(cursor?: string, limit?: number): Promise<StripPage> {
    return this.http.call(stripApi.archive, { query: { cursor, limit } });
  }

  async unfinishedRolls(cursor?: string): Promise<Page<Booth>> {
    const { booths, nextCursor } = await this.http.call(
      boothApi.unfinishedRolls,
      { query: { cursor } },
    );
    return { items: booths, nextCursor };
  }

  async find(stripId: string): Promise<Strip> {
    try {
      return this.report(
        await this.http.call(stripApi.find, { params: { stripId } }),
      );
    } catch (error) {
      if (isRefusal(error, "no_such_strip")) this.lost.emit(stripId);
      throw error;
    }
  }

  async setVisibility(
    stripId: string,
    visibility: Visibility,
    revision?: number,
  ): Promise<Strip> {
    const input = { params: { stripId }, body: { visibility, revision } };
    return this.report(
      await untilAnswered(() => this.http.call(stripApi.setVisibility, input)),
    );
  }

  async removeCut(stripId: string): Promise<void> {
    await untilAnswered(() =>
      this.http.call(stripApi.removeCut, { params: { stripId } }),
    );
    this.tracker.end({ boothId: stripId, reason: "left" });
    this.lost.emit(stripId);
  }

  private report(strip: Strip): Strip {
    this.seen.emit(strip);
    return strip;
  }
}
