import type { PushMessage } from "../types/push";
import { push } from "./appClient";
import { notifier } from "./device/system/notifier";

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

export function notifyOf({ type, boothId }: PushMessage): void {
  notifier
    .show({ id: `${type} ${boothId}`, ...NOTICES[type] })
    .catch(withoutPush);
}

/** It shares the fill's id, so that the two never lie side by side. */
export function callBackTo(boothId: string): void {
  notifier
    .show({ id: `booth filled ${boothId}`, ...CALL_BACK })
    .catch(withoutPush);
}
