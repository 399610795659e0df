import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabParams = {
  Booths: undefined;
  Rolls: undefined;
  Archive: undefined;
  Atelier: undefined;
};

export type RootParams = {
  SignIn: undefined;
  ResetPassword: { token?: string } | undefined;
  Handover: { next?: "KeepRolls" } | undefined;
  KeepRolls: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  JoinByCode: undefined;
  BoothRoom: undefined;
  StripDetail: { stripId: string };
  HostParty: undefined;
  Party: { partyId: string };
  PartyGuests: { partyId: string };
  TableCard: { partyId: string };
  BlockedPeople: undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  PrintLab: undefined;
  Legal: { page: "privacy" | "terms" | "support" };
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;

/** A browser fetches these apart from the navigator. */
export interface LateScreens {
  BoothRoomScreen: ComponentType<RootScreenProps<"BoothRoom">>;
}

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<"Tabs">
>;
