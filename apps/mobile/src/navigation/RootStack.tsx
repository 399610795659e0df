import { createNativeStackNavigator } from "@react-navigation/native-stack";
import BoothRoomScreen from "../screens/booth/BoothRoomScreen";
import BoothLayout from "./BoothLayout";
import Tabs from "./Tabs";
import type { RootParams } from "./types";

const Stack = createNativeStackNavigator<RootParams>();

export default function RootStack() {
  return (
    <Stack.Navigator
      layout={(props) => <BoothLayout {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="BoothRoom" component={BoothRoomScreen} />
    </Stack.Navigator>
  );
}
