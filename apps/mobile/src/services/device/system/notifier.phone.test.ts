import * as Notifications from "expo-notifications";
import { notifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const NOTICE = { id: "filled", title: "Booth filled", body: "Come back." };

test("it asks after making its channel, even where Android says denied before the first question", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    status: "denied",
  });
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await notifier.requestPermission()).toBe(true);
});

test("a notice shows on the app's channel, and only with the permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await notifier.show(NOTICE);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  await notifier.requestPermission();
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await notifier.show(NOTICE);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: "filled",
        content: { title: "Booth filled" },
        trigger: { channelId },
      },
    ],
  ]);
});

test("no banner covers the app while it is in front", async () => {
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
});
