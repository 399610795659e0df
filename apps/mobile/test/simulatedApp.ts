// The app without its views, which each tab of the simulation loads.
import "../src/wiring";
import { cache } from "../src/stores/cache";
import type { RunningApp } from "../../../simulation/app/runningApp";
import { takeSeat } from "../src/hooks/booth/useSeatTaking";
import { client } from "../src/services/appClient";
import { shootSession } from "../src/services/appShoot";
import { goTo, useBoothStore } from "../src/stores/booth";
import { signOut, useSessionStore } from "../src/stores/session";
import { signIn } from "../src/stores/sessionEndings";
import { sitDown } from "../src/stores/sitDown";
import { sendErrorsTo } from "../src/utils/reportError";
import { presentToastsWith, showError } from "../src/utils/toast";

export const app: RunningApp = {
  cache,
  client,
  shootSession,
  useBoothStore,
  useSessionStore,
  goTo,
  takeSeat,
  sitDown,
  signIn,
  signOut,
  sendErrorsTo,
  presentToastsWith,
  showError,
};
