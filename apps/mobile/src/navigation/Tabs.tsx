import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AtelierScreen from "../screens/atelier/AtelierScreen";
import { tabOptions } from "./tabOptions";
import TabScene from "./TabScene";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={({ route }) => tabOptions(route.name, bottom)}
    >
      <Tab.Screen name="Atelier" component={AtelierScreen} />
    </Tab.Navigator>
  );
}
