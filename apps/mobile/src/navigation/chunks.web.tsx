import { useEffect, type ComponentType } from "react";
import { View } from "react-native";
import ErrorState from "../components/ErrorState";
import Spinner from "../components/Spinner";
import { ICON_FONT } from "../config/tokens";
import { lateComponent } from "../hooks/lateComponent";

/** Lets the invite's fonts arrive first. Nobody types a name this fast. */
const PAUSE_MS = 300;

/** Like `lazy`, but it can load ahead, and is not held back by Suspense. */
function chunk<Props extends object>(
  fetchCode: () => Promise<{ default: ComponentType<Props> }>,
) {
  const { useCode, load } = lateComponent(fetchCode);

  function Chunk(props: Props) {
    const { Loaded, error } = useCode();
    useEffect(load, []);
    if (Loaded) return <Loaded {...props} />;
    return (
      <View className="flex-1 justify-center bg-page">
        {error ? (
          <ErrorState error={error} onRetry={() => location.reload()} />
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
