import { useEffect, type ComponentType } from "react";
import { View } from "react-native";
import { create } from "zustand";
import ErrorState from "../components/ErrorState";
import Spinner from "../components/Spinner";
import { ICON_FONT } from "../config/tokens";

const RETRY_MS = 2000;
/** Lets the invite's fonts arrive first. Nobody types a name this fast. */
const PAUSE_MS = 300;

/** Like `lazy`, but it can load ahead, tries until it succeeds, and is not held back by Suspense. */
function chunk<Props extends object>(
  fetchCode: () => Promise<{ default: ComponentType<Props> }>,
) {
  const useCode = create<{ Loaded?: ComponentType<Props>; failed?: true }>(
    () => ({}),
  );
  function load(): void {
    fetchCode().then(
      (code) => useCode.setState({ Loaded: code.default }),
      () => {
        useCode.setState({ failed: true });
        setTimeout(load, RETRY_MS);
      },
    );
  }

  function Chunk(props: Props) {
    const { Loaded, failed } = useCode();
    useEffect(load, []);
    if (Loaded) return <Loaded {...props} />;
    return (
      <View className="flex-1 justify-center bg-page">
        {failed ? (
          // After an upgrade the server no longer has this page's files.
          <ErrorState
            error="Check your connection."
            onRetry={() => location.reload()}
          />
        ) : (
          <Spinner size="large" label="Loading" />
        )}
      </View>
    );
  }
  return Object.assign(Chunk, { load });
}

export const Navigation = chunk(() => import("./Navigation"));
export const BoothRoomScreen = chunk(
  () => import("../screens/booth/BoothRoomScreen"),
);
export const ScreenPage = chunk(
  () => import("../screens/party/screen/ScreenPage"),
);
export const LegalView = chunk(() => import("../screens/atelier/LegalView"));

export function loadTheRest(): void {
  setTimeout(() => {
    Navigation.load();
    BoothRoomScreen.load();
    LegalView.load();
    void Promise.allSettled([document.fonts.load(`1em ${ICON_FONT}`)]);
  }, PAUSE_MS);
}
