import { CommonActions, type NavigationState } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useDestination } from "../hooks/booth/useDestination";
import { useInviteFollowing } from "../hooks/booth/usePendingInvite";
import { useWantedStrip } from "../hooks/strips/useWantedStrip";
import BlockedMemberDialog from "../screens/booth/BlockedMemberDialog";
import MemberForms from "../screens/booth/MemberForms";
import OfferSheet from "../screens/booth/OfferSheet";
import SeatConflictDialog from "../screens/booth/SeatConflictDialog";
import PartyNoticeSheet from "../screens/party/PartyNoticeSheet";
import type { Destination } from "../types/booth";
import { isShallowEqual } from "../utils/isShallowEqual";
import { navigationRef } from "./navigationRef";

/** Screens that only lead to a seat, so Back from the room skips them. */
const WAYS_IN = ["JoinByCode", "StripDetail"];
/** Whoever opened one of these by its link stays on it, whatever the server says at launch. */
const LINKED = [
  "ResetPassword",
  "Handover",
  "KeepRolls",
  "StripDetail",
  "Party",
];

function routesTo(destination: Destination, { routes }: NavigationState) {
  const room = routes.find(({ name }) => name === "BoothRoom");
  const others = routes.filter((route) => route !== room);
  const below = others.filter(({ name }) => !WAYS_IN.includes(name));
  switch (destination.to) {
    case "outside":
      return others;
    case "room":
      return [...below, room ?? { name: "BoothRoom" }];
    case "code":
      return [...below, { name: "JoinByCode" }];
    case "strip":
      return [
        ...below,
        { name: "StripDetail", params: { stripId: destination.stripId } },
      ];
  }
}

function go(destination: Destination): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const shown = state.routes[state.index]?.name ?? "";
  if (destination.isAtLaunch && LINKED.includes(shown)) return;
  const routes = routesTo(destination, state);
  // Even a reset that changes nothing would draw every screen again.
  if (isShallowEqual(routes, state.routes)) return;
  navigationRef.dispatch(
    CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
  );
}

function openStripFromTabs(stripId: string): void {
  if (navigationRef.getRootState()?.routes.length === 1)
    go({ to: "strip", stripId });
}

/** Takes a signed-in person to their booth and out of it, from whatever screen they are on. */
function BoothGuide() {
  useDestination(go);
  useInviteFollowing();
  return (
    <>
      <MemberForms />
      <OfferSheet />
      <BlockedMemberDialog />
      <SeatConflictDialog />
      <PartyNoticeSheet />
    </>
  );
}

/** Surrounds the root stack, so that its questions show over whichever screen is open. */
export default function BoothLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  useWantedStrip(state.routes[0]?.name === "Tabs", openStripFromTabs);
  return (
    <>
      {children}
      {state.routeNames.includes("BoothRoom") && <BoothGuide />}
    </>
  );
}
