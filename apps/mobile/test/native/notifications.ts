// After expo-notifications' permission, channel and scheduler modules.
import { Platform } from "react-native";
import { permissions } from "./permissions";

export const notifications = { channels: new Set<string>(), shown: [] };

const isAndroid = Platform.OS === "android";
const permission = permissions.notifications;
const unused = () => ({ addListener() {}, removeListeners() {} });

async function getPermissionsAsync() {
  const answer = await permission.get();
  // Android reports "denied" before it has ever asked.
  return isAndroid && !answer.granted
    ? { ...answer, status: "denied" }
    : answer;
}

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync,
    // Android 13 shows no prompt to an app without a channel.
    requestPermissionsAsync: () =>
      isAndroid && notifications.channels.size === 0
        ? getPermissionsAsync()
        : permission.request(),
  },
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id) {
      notifications.channels.add(id);
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      notifications.shown.push({ id, ...content, trigger });
      return id;
    },
  },
  NotificationsServerRegistrationModule: {
    getRegistrationInfoAsync: async () => null,
  },
  ExpoBackgroundNotificationTasksModule: unused(),
  ExpoBadgeModule: unused(),
  ExpoNotificationCategoriesModule: unused(),
  ExpoNotificationChannelGroupManager: unused(),
  ExpoNotificationPresenter: unused(),
  ExpoNotificationsEmitter: unused(),
  ExpoNotificationsHandlerModule: unused(),
  ExpoPushTokenManager: unused(),
};
