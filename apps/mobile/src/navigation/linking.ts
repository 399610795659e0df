import { HANDOVER_PATH } from "@booth/protocol";
import type { LinkingOptions } from "@react-navigation/native";
import type { RootParams } from "./types";

/** Each screen's address, so that Back and reload work in a browser. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ["sharedphotobooth://"],
  config: {
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      ResetPassword: "reset-password",
      Handover: HANDOVER_PATH,
      KeepRolls: "keep-rolls",
      ProfileSetup: "profile-setup",
      Tabs: {
        screens: {
          Booths: "",
          Rolls: "rolls",
          Archive: "archive",
          Atelier: "atelier",
        },
      },
      JoinByCode: "join",
      BoothRoom: "booth",
      StripDetail: "strips/:stripId",
      HostParty: "host-a-party",
      Party: "parties/:partyId",
      PartyGuests: "parties/:partyId/guests",
      TableCard: "parties/:partyId/table-card",
      BlockedPeople: "blocked",
      EditProfile: "profile",
      ChangeEmail: "change-email",
      ChangePassword: "change-password",
      PrintLab: "print-lab",
      Legal: "legal/:page",
    },
  },
};
