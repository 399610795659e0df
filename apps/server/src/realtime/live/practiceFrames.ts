import { encodeLive } from "@booth/protocol";
import type { PracticeService } from "../../services/booth/practiceService";
import type { LiveRoom } from "./room";

const STEP_MS = 125;

/** Moves the practice guests in every room that is being watched. Returns how to stop. */
export function swayPracticeGuests(
  rooms: Map<string, LiveRoom>,
  practice: PracticeService,
): () => void {
  let step = 0;
  const timer = setInterval(() => {
    step += 1;
    for (const room of rooms.values()) {
      for (const { index, person, cut } of room.seats) {
        if (cut) continue;
        const userId = person.id;
        // Out of step with each other. A frame that cannot be drawn is skipped.
        practice.liveFrame(userId, step + 5 * index, room.lookId)?.then(
          (jpeg) =>
            room.show(
              userId,
              encodeLive({ kind: "moving", userId, jpeg }),
              false,
            ),
          () => undefined,
        );
      }
    }
  }, STEP_MS);
  return () => clearInterval(timer);
}
