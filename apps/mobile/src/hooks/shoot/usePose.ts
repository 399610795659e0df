import { PoseId, type Booth } from "@booth/protocol";
import { shootSession } from "../../services/appShoot";
import { useLatestChoice } from "../useLatestChoice";

/** The booth's pose card, which the host's own screen shows before the server has answered. */
export function usePose({ id, poseId: saved }: Booth) {
  const { value: poseId, choose } = useLatestChoice(
    `pose of ${id}`,
    saved,
    shootSession.choosePose,
  );
  function shuffle() {
    const others = PoseId.options.filter((each) => each !== poseId);
    choose(others[Math.floor(Math.random() * others.length)] ?? null);
  }
  return { poseId, choose, shuffle };
}
