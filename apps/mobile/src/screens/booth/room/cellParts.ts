import type { Seat } from "@booth/protocol";
import type { PosePart } from "../../../components/Shoot/poses";
import type { ShootParts } from "../../../types/shoot";

/** What each layer of a cell draws from. */
export interface CellParts extends ShootParts {
  seat: Seat;
  side: number;
  /** This seat's share of the pose, while there is one to strike. */
  part: PosePart | undefined;
}
