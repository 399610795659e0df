import { push } from "../services/appClient";
import { notifier } from "../services/device/system/notifier";
import type { PushMessage } from "../types/push";
import { useInviteStore } from "./invite";
import { useSessionStore } from "./session";
import { isCalledBack } from "../utils/shootSeats";
import { useBoothStore } from "./booth";

/** They name nobody, since a lock screen shows them to anyone. */
const NOTICES: Record<PushMessage["type"], { title: string; body: string }> = {
  "booth filled": {
    title: "Booth filled",
    body: "All four seats are taken. The countdown is about to start.",
  },
  "strip archived": {
    title: "Strip archived",
    body: "Your strip is ready in Rolls.",
  },
};

const CALL_BACK = {
  title: "Your friends are waiting",
  body: "Come back to the booth for the 3-2-1.",
  isUrgent: true,
};

/** The app says all of this on screen too, so it goes on without notifications. */
const withoutPush = () => undefined;

let hasAsked = false;

export function askForNotifications(): void {
  if (!hasAsked) push.register().catch(withoutPush);
  hasAsked = true;
}

/** The app asks when it opens, but on an invite's page the question waits for "Sit down". */
function askUnlessInvited(): void {
  const { shown, isLaunchLinkRead } = useInviteStore.getState();
  const { account } = useSessionStore.getState();
  if (account || (isLaunchLinkRead && !shown)) askForNotifications();
}

export function wirePush(): void {
  useInviteStore.subscribe(askUnlessInvited);
  useSessionStore.subscribe(askUnlessInvited);
  push.onMessage(({ type, boothId }) => {
    notifier
      .show({ id: `${type} ${boothId}`, ...NOTICES[type] })
      .catch(withoutPush);
  });
  useBoothStore.subscribe(({ room }, before) => {
    if (!room || !isCalledBack(room) || isCalledBack(before.room)) return;
    // It shares the fill's id, so that the two never lie side by side.
    notifier
      .show({ id: `booth filled ${room.booth.id}`, ...CALL_BACK })
      .catch(withoutPush);
  });
}
