import * as Notifications from "expo-notifications";
import type { Notifier } from "../../../types/push";
import { obtainPermission } from "./permission";

const CHANNEL_ID = "booth";

// This is asked only while the app is in front, where a banner would cover the countdown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export const notifier: Notifier = {
  async requestPermission() {
    // Android 13 asks only once the app has a channel. iOS has none, and ignores this.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Booths",
      importance: Notifications.AndroidImportance.HIGH,
    });
    return obtainPermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    );
  },

  async show({ id, title, body }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
