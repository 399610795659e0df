// Where services and stores are subscribed to each other, but for stores/cache.ts. It runs before the first render.
import { client, media, push } from "./services/appClient";
import {
  askForNotifications,
  callBackTo,
  notifyOf,
} from "./services/appNotifications";
import { shootSession } from "./services/appShoot";
import { screenSecret } from "./services/device/sharing/screenLink";
import {
  isInForeground,
  onForegroundChange,
} from "./services/device/system/foreground";
import { haptics } from "./services/device/system/haptics";
import { watchNetwork } from "./services/device/system/network";
import { onUncaughtError, platform } from "./services/device/system/runtime";
import { ErrorReporter } from "./services/errorReporter";
import { restoreArchiveView } from "./stores/archiveView";
import * as booth from "./stores/booth";
import { refreshOrigin, restoreInvite, useInviteStore } from "./stores/invite";
import * as session from "./stores/session";
import { handleRejection } from "./stores/sessionEndings";
import { resumeSession } from "./stores/socialSignIn";
import { refreshWallet, resetWallet, restoreWallet } from "./stores/wallet";
import { watchStripLinks } from "./stores/wantedStrip";
import { sendErrorsTo } from "./utils/reportError";
import { isCalledBack } from "./utils/shootSeats";
import { showError } from "./utils/toast";

const { booths, realtime, tracker } = client;
const { useBoothStore } = booth;
const { useSessionStore } = session;

// Errors
const errors = new ErrorReporter(client.http, platform, () => [
  useSessionStore.getState().account?.displayName,
  ...(tracker.booth?.seats ?? []).map(({ person }) => person.displayName),
]);
onUncaughtError((error) => errors.report(error));
const toConsole = sendErrorsTo((error) => {
  errors.report(error);
  if (__DEV__) toConsole(error);
});

shootSession.failed.on(showError);

// The device
watchNetwork((hasNetwork) => client.connectivity.setHasNetwork(hasNetwork));
onForegroundChange((active) => {
  if (!active) return;
  void realtime.wake();
  void booths.takeCamera();
  void session.refreshAccount();
});
// A tab can load without ever being on show.
if (isInForeground()) shootSession.setInForeground(true);
onForegroundChange((active) => shootSession.setInForeground(active));

// The session
client.credentials.rejected.on(() => void handleRejection());
session.sessionBegan.on(() => void restoreWallet());
session.sessionEnded.on(() => {
  client.cuts.discard();
  booth.resetBooth();
  resetWallet();
});

// The server
realtime.connection.on((isConnected) => {
  if (!isConnected) return;
  void refreshOrigin();
  void refreshWallet();
});
realtime.on("wallet:changed", () => void refreshWallet());

// The booth
tracker.changed.on(booth.showRoom);
tracker.changed.on((now, before) => {
  if (!now || now.id !== before?.id || now.seats.length <= before.seats.length)
    return;
  if (now.state === "waiting") haptics.tap();
  else haptics.success();
});
tracker.ended.on(booth.leaveRoom);
booths.synced.on(() => useBoothStore.setState({ isKnown: true }));
booths.offered.on((offer) => useBoothStore.setState({ offer }));
booths.pictureArrived.on((path, bytes) => media.prime(path, bytes));
client.cuts.locking.on((path, bytes) => media.prime(path, bytes));

// Notifications. The app asks when it opens, but on an invite's page that waits for "Sit down".
for (const store of [useInviteStore, useSessionStore]) {
  store.subscribe(() => {
    const { shown, isLaunchLinkRead } = useInviteStore.getState();
    const { account } = useSessionStore.getState();
    if (account || (isLaunchLinkRead && !shown)) askForNotifications();
  });
}
push.onMessage(notifyOf);
useBoothStore.subscribe(({ room }, before) => {
  if (room && isCalledBack(room) && !isCalledBack(before.room))
    callBackTo(room.booth.id);
});

// A party's screen is left unattended, so it opens no session and asks for nothing.
if (screenSecret === null) {
  void booth.restoreLastBooth();
  void restoreInvite();
  void watchStripLinks();
  void restoreArchiveView();
  void resumeSession();
}
