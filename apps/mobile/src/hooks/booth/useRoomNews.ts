import { useBoothStore } from "../../stores/booth";

const dismiss = () => useBoothStore.setState({ news: null });

/** What has changed in the booth that I wait in. Null once dismissed. */
export function useRoomNews() {
  const news = useBoothStore((state) => state.news);
  return news && { ...news, dismiss };
}
