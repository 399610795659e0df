// The one place where services report upwards to stores. It runs before the first render.
import { client, media } from "./services/appClient";
import { liveFrames, shootSession } from "./services/appShoot";
import { onForegroundChange } from "./services/device/system/foreground";
import { watchNetwork } from "./services/device/system/network";
import { onUncaughtError, platform } from "./services/device/system/runtime";
import { whenInForeground } from "./services/device/system/whenInForeground";
import { ErrorReporter } from "./services/errorReporter";
import { wireBlocks } from "./stores/blocks";
import { wireBooth } from "./stores/boothWiring";
import { wireInvites } from "./stores/invite";
import { wirePush } from "./stores/pushWiring";
import {
  endSession,
  refreshAccount,
  sessionEnded,
  useSessionStore,
} from "./stores/session";
import { wireStrips } from "./stores/strips";
import { resumeSession } from "./stores/socialSignIn";
import { wireWallet } from "./stores/wallet";
import { sendErrorsTo } from "./utils/reportError";
import { showError } from "./utils/toast";

const errors = new ErrorReporter(client.http, platform, () => [
  useSessionStore.getState().account?.displayName,
  ...(client.tracker.booth?.seats ?? []).map(
    ({ person }) => person.displayName,
  ),
]);
onUncaughtError((error) => errors.report(error));
const toConsole = sendErrorsTo((error) => {
  errors.report(error);
  if (__DEV__) toConsole(error);
});

watchNetwork((hasNetwork) => client.connectivity.setHasNetwork(hasNetwork));
onForegroundChange((active) => {
  if (active) void client.realtime.wake();
});

// A tab can load without ever being on show.
for (const part of [shootSession, liveFrames]) {
  whenInForeground(() => part.setInForeground(true));
  onForegroundChange((active) => part.setInForeground(active));
}
shootSession.failed.on(showError);
sessionEnded.on(() => client.cuts.discard());
client.cuts.locking.on((path, bytes) => media.prime(path, bytes));

client.booths.pictureArrived.on((path, bytes) => media.prime(path, bytes));
wireBooth();
wireInvites();
wirePush();

wireWallet();
wireStrips();
wireBlocks();

client.credentials.rejected.on(() => void endSession());
onForegroundChange((active) => {
  if (active) void refreshAccount();
});
void resumeSession();
