import {
  BottomTabBar,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Later from "../components/Later";
import { useIsNameOnly } from "../hooks/account/useSession";
import { ArchiveNeedsAccount } from "../screens/AccountNeeded";
import AtelierScreen from "../screens/atelier/AtelierScreen";
import BoothsScreen from "../screens/booth/BoothsScreen";
import EndingNotice from "../screens/booth/EndingNotice";
import MyBoothBar from "../screens/booth/MyBoothBar";
import ArchiveScreen from "../screens/strips/ArchiveScreen";
import RollsScreen from "../screens/strips/RollsScreen";
import Scene from "./Scene";
import { tabOptions } from "./tabOptions";
import type { RootScreenProps, TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export default function Tabs({ navigation }: RootScreenProps<"Tabs">) {
  const { bottom } = useSafeAreaInsets();
  const isNameOnly = useIsNameOnly();
  return (
    <Later unless={navigation.isFocused()}>
      <Tab.Navigator
        tabBar={(props) => (
          <>
            <EndingNotice />
            <MyBoothBar />
            <BottomTabBar {...props} />
          </>
        )}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={({ route }) => tabOptions(route.name, bottom)}
      >
        <Tab.Screen name="Booths" component={BoothsScreen} />
        <Tab.Screen name="Rolls" component={RollsScreen} />
        <Tab.Screen
          name="Archive"
          component={isNameOnly ? ArchiveNeedsAccount : ArchiveScreen}
        />
        <Tab.Screen name="Atelier" component={AtelierScreen} />
      </Tab.Navigator>
    </Later>
  );
}
