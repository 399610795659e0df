import type { Notifier } from "../../../types/push";
import { chime } from "../audio/tones";

/** Safari on an iPhone has notifications only for pages on the home screen. */
const permission = () =>
  "Notification" in window ? Notification.permission : "denied";

export const notifier: Notifier = {
  async requestPermission() {
    if (permission() === "default") await Notification.requestPermission();
    return permission() === "granted";
  },

  async show({ id, title, body, isUrgent }) {
    if (isUrgent) chime();
    if (permission() !== "granted") return;
    const silent = document.hasFocus();
    const options = { body, tag: id, icon: "/icon.png", silent };
    try {
      new Notification(title, options).addEventListener("click", () => focus());
    } catch {
      // Phones' browsers let only the service worker show one.
      const registration = await navigator.serviceWorker.getRegistration();
      await registration?.showNotification(title, options);
    }
  },
};
