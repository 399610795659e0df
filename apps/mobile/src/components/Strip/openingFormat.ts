import type { Strip, StripFormat } from "@booth/protocol";
import { POSES } from "../Shoot/poses";

/** A pose that joins cells makes sense only on the cover. */
export const openingFormat = ({ poseId }: Strip): StripFormat =>
  poseId && POSES[poseId].joinsCells ? "cover" : "print";
