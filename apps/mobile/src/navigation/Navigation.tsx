import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { COLORS } from "../config/tokens";
import { useIsCalledBack, useIsJustSeated } from "../hooks/booth/useBoothRoom";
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

const IN_ROOM = { routes: [{ name: "Tabs" }, { name: "BoothRoom" }] };

export default function Navigation(screens: LateScreens) {
  const title = useIsCalledBack()
    ? "Your friends are waiting"
    : "Shared Photo Booth";
  const isJustSeated = useIsJustSeated();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      initialState={isJustSeated ? IN_ROOM : undefined}
      documentTitle={{ formatter: () => title }}
    >
      <RootStack {...screens} />
    </NavigationContainer>
  );
}
