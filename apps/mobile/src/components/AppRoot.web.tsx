import { lazy, Suspense, type PropsWithChildren } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import Column from "./Column";

// With their gesture and animation libraries, toasts weigh as much as the rest of the app. The
// first screen does not wait for them, and a browser needs no root view for gestures.
const Toasts = lazy(async function load(): Promise<typeof import("./Toasts")> {
  try {
    return await import("./Toasts");
  } catch {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return load();
  }
});

export default function AppRoot({ children }: PropsWithChildren) {
  return (
    <Column>
      {children}
      {/* Sheets are drawn outside the app's root, at a z-index of 9999, and toasts go above them. */}
      {createPortal(
        <View
          aria-live="polite"
          className="fixed inset-x-0 top-0 z-[10000] mx-auto max-w-column"
        >
          <Suspense>
            <Toasts />
          </Suspense>
        </View>,
        document.body,
      )}
    </Column>
  );
}
