import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { PrintLabNeedsAccount } from "../screens/AccountNeeded";
import BlockedPeopleScreen from "../screens/atelier/BlockedPeopleScreen";
import { useSession } from "../hooks/account/useSession";
import ChangeEmailScreen from "../screens/atelier/ChangeEmailScreen";
import ChangePasswordScreen from "../screens/atelier/ChangePasswordScreen";
import EditProfileScreen from "../screens/atelier/EditProfileScreen";
import LegalScreen from "../screens/atelier/LegalScreen";
import PrintLabScreen from "../screens/atelier/PrintLabScreen";
import JoinByCodeScreen from "../screens/booth/JoinByCodeScreen";
import HandoverScreen from "../screens/HandoverScreen";
import KeepRollsScreen from "../screens/KeepRollsScreen";
import HostPartyScreen from "../screens/party/HostPartyScreen";
import OrganiserScreen from "../screens/party/OrganiserScreen";
import PartyGuestsScreen from "../screens/party/PartyGuestsScreen";
import TableCardScreen from "../screens/party/TableCardScreen";
import ProfileSetupScreen from "../screens/ProfileSetupScreen";
import ResetPasswordScreen from "../screens/ResetPasswordScreen";
import SignInScreen from "../screens/SignInScreen";
import StripDetailScreen from "../screens/strips/StripDetailScreen";
import BoothLayout from "./BoothLayout";
import { ignoreLateMoves } from "./ignoreLateMoves";
import Scene from "./Scene";
import Tabs from "./Tabs";
import type { LateScreens, RootParams } from "./types";

const Stack = createNativeStackNavigator<RootParams>();

// In a browser a covered card has no layout, so its list would lose its place. `Scene` hides it instead.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

/** The session decides which routes exist, so a 401 lands on Sign in by itself. */
export default function RootStack({ BoothRoomScreen }: LateScreens) {
  const { stage, account } = useSession();
  if (stage === "restoring") return null;
  return (
    <Stack.Navigator
      layout={(props) => <BoothLayout {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      UNSTABLE_router={ignoreLateMoves}
      screenOptions={{ headerShown: false, presentation: PRESENTATION }}
    >
      {stage === "signedOut" && (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      {stage === "needsProfile" && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === "signedIn" && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="BoothRoom" component={BoothRoomScreen} />
          <Stack.Screen name="JoinByCode" component={JoinByCodeScreen} />
          <Stack.Screen name="StripDetail" component={StripDetailScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="PrintLab"
            component={
              account?.isNameOnly ? PrintLabNeedsAccount : PrintLabScreen
            }
          />
          {account?.hasPassword && (
            <>
              <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
              <Stack.Screen
                name="ChangePassword"
                component={ChangePasswordScreen}
              />
            </>
          )}
          {account?.isNameOnly ? (
            <Stack.Screen name="KeepRolls" component={KeepRollsScreen} />
          ) : (
            <>
              <Stack.Screen name="HostParty" component={HostPartyScreen} />
              <Stack.Screen name="Party" component={OrganiserScreen} />
              <Stack.Screen name="PartyGuests" component={PartyGuestsScreen} />
              <Stack.Screen name="TableCard" component={TableCardScreen} />
            </>
          )}
        </Stack.Group>
      )}
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Handover" component={HandoverScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
