import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import AppText from "../components/AppText";
import Icon, { type IconName } from "../components/Icon";
import type { TabParams } from "./types";

const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabParams, { idle: IconName; active: IconName }> = {
  Booths: { idle: "camera-outline", active: "camera" },
  Rolls: { idle: "film-outline", active: "film" },
  Archive: { idle: "albums-outline", active: "albums" },
  Atelier: { idle: "person-circle-outline", active: "person-circle" },
};

const toneOf = (focused: boolean) => (focused ? "accent" : "hint");

export function tabOptions(
  name: keyof TabParams,
  bottomInset: number,
): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: "below-icon",
    tabBarAccessibilityLabel: name,
    tabBarStyle: {
      height: BAR_HEIGHT + bottomInset,
      borderTopWidth: 1,
      elevation: 0,
    },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? ICONS[name].active : ICONS[name].idle}
        size={26}
        tone={toneOf(focused)}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        tone={toneOf(focused)}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </AppText>
    ),
  };
}
