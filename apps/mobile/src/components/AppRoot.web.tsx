import { lazy, Suspense, type PropsWithChildren } from "react";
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
      <Suspense>
        <Toasts />
      </Suspense>
    </Column>
  );
}
