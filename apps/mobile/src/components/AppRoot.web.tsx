import { lazy, Suspense, type PropsWithChildren } from "react";
import { View } from "react-native";
import Column from "./Column";
import OverlayHost from "./OverlayHost";

const PAUSE_MS = 1000;

// With their gesture and animation libraries, toasts weigh half as much as the rest of the app, so
// they load after the first screen, and try until they do. A browser needs no root view for gestures.
const Toasts = lazy(async function load(): Promise<typeof import("./Toasts")> {
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  return import("./Toasts").catch(load);
});

export default function AppRoot({ children }: PropsWithChildren) {
  return (
    <>
      <OverlayHost>
        <Column>{children}</Column>
      </OverlayHost>
      <View
        aria-live="polite"
        className="fixed inset-x-0 top-0 mx-auto max-w-column"
      >
        <Suspense>
          <Toasts />
        </Suspense>
      </View>
    </>
  );
}
