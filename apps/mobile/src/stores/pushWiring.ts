import { push } from "../services/appClient";
import { notifier } from "../services/device/system/notifier";
import type { PushMessage } from "../types/push";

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

/** The app says all of this on screen too, so it goes on without notifications. */
const withoutPush = () => undefined;

export function wirePush(): void {
  push.register().catch(withoutPush);
  push.onMessage(({ type, boothId }) => {
    notifier
      .show({ id: `${type} ${boothId}`, ...NOTICES[type] })
      .catch(withoutPush);
  });
}
