import "./global.css";
import "./src/wiring";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppRoot from "./src/components/AppRoot";
import CrashGuard from "./src/components/CrashGuard";
import { useBundledFonts } from "./src/hooks/useBundledFonts";
import Navigation from "./src/navigation/Navigation";

export default function App() {
  const fontsReady = useBundledFonts();
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <AppRoot>
        <CrashGuard>
          <Navigation />
        </CrashGuard>
      </AppRoot>
    </SafeAreaProvider>
  );
}
