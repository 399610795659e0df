import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { COLORS } from "../config/tokens";
import { linking } from "./linking";
import { navigationRef } from "./navigationRef";
import RootStack from "./RootStack";
import type { LateScreens } from "./types";

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.page,
    card: COLORS.surface,
    text: COLORS.ink,
    border: COLORS.line,
    notification: COLORS.accent,
  },
};

const DOCUMENT_TITLE = { formatter: () => "Shared Photo Booth" };

export default function Navigation(screens: LateScreens) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <RootStack {...screens} />
    </NavigationContainer>
  );
}
