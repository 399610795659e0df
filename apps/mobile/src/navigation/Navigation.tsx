import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { COLORS } from "../config/tokens";
import { useIsCalledBack, useIsSeated } from "../hooks/booth/useBoothRoom";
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

interface NavigationProps extends LateScreens {
  /** It takes over from an invite's page, so no link says where to start. */
  followsInvite: boolean;
}

export default function Navigation({
  followsInvite,
  ...screens
}: NavigationProps) {
  const title = useIsCalledBack()
    ? "Your friends are waiting"
    : "Shared Photo Booth";
  const isSeated = useIsSeated();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      initialState={followsInvite && isSeated ? IN_ROOM : undefined}
      documentTitle={{ formatter: () => title }}
    >
      <RootStack {...screens} />
    </NavigationContainer>
  );
}
