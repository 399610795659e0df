import { use, useMemo, useState, type PropsWithChildren } from "react";
import Banner from "./Banner";
import { MediaContext } from "./MediaContext";

/** Offers one Retry for the pictures inside it that gave up. Many are inside buttons, and can't hold their own. */
export default function PictureRetry({ children }: PropsWithChildren) {
  const outer = use(MediaContext);
  const [failures, setFailures] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const media = useMemo(
    () =>
      outer && {
        ...outer,
        attempt,
        onFailure() {
          setFailures((count) => count + 1);
          return () => setFailures((count) => count - 1);
        },
      },
    [outer, attempt],
  );
  return (
    <MediaContext value={media}>
      {failures > 0 && media?.online && (
        <Banner
          icon="image-outline"
          message={
            failures > 1
              ? "Some pictures didn't load."
              : "A picture didn't load."
          }
          action={{ label: "Retry", onPress: () => setAttempt(attempt + 1) }}
          className="mx-4 mt-3"
        />
      )}
      {children}
    </MediaContext>
  );
}
