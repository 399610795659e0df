import { client } from "../../services/appClient";
import { useBoothStore } from "../../stores/booth";
import { showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

const dismiss = () => useBoothStore.setState({ news: null });

/** Who has gone from the booth that I wait in. Null once dismissed. */
export function useRoomNews() {
  const news = useBoothStore((state) => state.news);
  const renewal = useTask(async () => {
    await client.booths.renewCode();
    showSuccess("The booth has a new code. The old one no longer works.");
    dismiss();
  });
  return news && { ...news, renewal, dismiss };
}
