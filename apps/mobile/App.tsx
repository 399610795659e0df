import "./global.css";
import "./src/config/zod";
import "./src/wiring";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppRoot from "./src/components/AppRoot";
import CrashGuard from "./src/components/CrashGuard";
import { MediaContext } from "./src/components/MediaContext";
import { useBundledFonts } from "./src/hooks/useBundledFonts";
import { useMedia } from "./src/hooks/strips/useMedia";
import Root from "./src/navigation/Root";
import ServerNotices from "./src/screens/ServerNotices";

export default function App() {
  const fontsReady = useBundledFonts();
  const media = useMedia();
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <MediaContext value={media}>
        <CrashGuard>
          <AppRoot>
            <Root />
          </AppRoot>
          <ServerNotices />
        </CrashGuard>
      </MediaContext>
    </SafeAreaProvider>
  );
}
