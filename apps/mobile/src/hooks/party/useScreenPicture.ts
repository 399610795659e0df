import { useEffect, useState } from "react";
import type { ScreenFeed } from "../../services/party/screenFeed";

const RETRY_MS = 2000;

export type ScreenPictures = Pick<ScreenFeed, "download">;

/**
 * A picture on the party's screen. It is held only while it is on show, so memory stays flat all
 * night, and a borrowed laptop's media cache gets no faces.
 */
export function useScreenPicture(
  pictures: ScreenPictures,
  path: string,
): string | undefined {
  const [loaded, setLoaded] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    let isWanted = true;
    let uri = "";
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function load() {
      const bytes = await pictures.download(path).catch(() => null);
      if (!isWanted) return;
      if (bytes) {
        uri = URL.createObjectURL(
          new Blob([bytes.slice()], { type: "image/jpeg" }),
        );
        setLoaded({ path, uri });
      } else timer = setTimeout(() => void load(), RETRY_MS);
    }
    void load();
    return () => {
      isWanted = false;
      clearTimeout(timer);
      URL.revokeObjectURL(uri);
    };
  }, [pictures, path]);
  return loaded?.path === path ? loaded.uri : undefined;
}
