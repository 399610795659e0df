import { isSameStyle, Refusal, type BoothStyle } from "@booth/protocol";
import type { BoothRecord } from "./record";
import { requireHost, requireState } from "./seats";

export interface StyleChange extends Partial<BoothStyle> {
  userId: string;
  ownedFrames: string[];
}

/** A lock agrees to the style as it stands, so the style stays for as long as anyone is locked. */
export function changeStyle(booth: BoothRecord, change: StyleChange): void {
  requireHost(booth, change.userId);
  const {
    lookId = booth.lookId,
    frameStyleId = booth.frameStyleId,
    title = booth.title,
  } = change;
  const style = { lookId, frameStyleId, title };
  if (isSameStyle(style, booth)) return;

  requireState(booth, "waiting", "shooting");
  if (booth.isStyleFixed) throw new Refusal("style_fixed");
  if (booth.seats.some((seat) => seat.cut)) throw new Refusal("style_locked");
  // An earlier host's frame may stay.
  if (
    frameStyleId !== booth.frameStyleId &&
    !change.ownedFrames.includes(frameStyleId)
  )
    throw new Refusal("not_owned");

  if (lookId !== booth.lookId) {
    for (const seat of booth.seats)
      seat.takes = seat.takes.filter(({ kind }) => kind !== "backdrop");
  }
  Object.assign(booth, style);
}
