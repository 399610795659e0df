import type { Booth, BoothStyle } from "@booth/protocol";
import { client } from "../../services/appClient";
import { useLatestChoice } from "../useLatestChoice";

const change = (style: Partial<BoothStyle>) => client.booths.changeStyle(style);

/** Only the host's swatch runs ahead of the server. The cells show the look that a lock would name. */
export function useBoothStyle({ id, lookId }: Booth) {
  const look = useLatestChoice(`look of ${id}`, lookId, (choice) =>
    change({ lookId: choice }),
  );
  return { look, change };
}
