import "./global.css";
import "./src/wiring";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Column from "./src/components/Column";
import Toasts from "./src/components/Toasts";
import { useBundledFonts } from "./src/hooks/useBundledFonts";
import Navigation from "./src/navigation/Navigation";

export default function App() {
  const fontsReady = useBundledFonts();
  if (!fontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Column>
          <Navigation />
          <Toasts />
        </Column>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
