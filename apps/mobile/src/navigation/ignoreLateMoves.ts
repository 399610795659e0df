import type {
  NavigationAction,
  NavigationState,
  Router,
} from "@react-navigation/native";
import { navigationRef } from "./navigationRef";

/** Only the screen on show may navigate, so a slow answer never moves someone who has gone elsewhere. */
export function ignoreLateMoves<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { type, source, target } = action;
      // A navigator's own actions, such as a swipe back, name their target.
      const isScreensMove = source && !target && type !== "SET_PARAMS";
      const isLate =
        isScreensMove &&
        source !== state.routes[state.index]?.key &&
        source !== navigationRef.getCurrentRoute()?.key;
      return isLate ? state : router.getStateForAction(state, action, options);
    },
  };
}
