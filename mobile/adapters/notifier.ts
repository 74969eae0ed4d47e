import type { Reminder } from "@wagday/core";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Notifier, ReminderPermission } from "@/lib/notifier";

const CHANNEL = "reminders";
const CATEGORY = "markable";
const DONE = "done";

// iOS reads a date trigger back as an interval, so each reminder carries itself in its data.
const reminderIn = ({ identifier, content }: Notifications.NotificationRequest): Reminder => ({
  ...JSON.parse(String(content.data?.reminder ?? "{}")),
  id: identifier,
});

function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return "granted";
  // Android 13 says "denied" before it has ever asked.
  return canAskAgain ? "unasked" : "denied";
}

async function prepare(): Promise<void> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // With the app killed, a button that doesn't open it reaches no listener.
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    { identifier: DONE, buttonTitle: "Done", options: { opensAppToForeground: true } },
  ]);
}

export function createNotifier(): Notifier {
  const prepared = prepare();
  const heard = new Set<string>();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(reminder, date) {
      await prepared;
      // Android would drop a past date, and iOS would make an invalid interval of it.
      if (date.getTime() <= Date.now()) return reminder.id;
      const { id: identifier, title, body, target } = reminder;
      const data = { reminder: JSON.stringify(reminder) };
      return Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          data,
          sound: true,
          ...(target && { categoryIdentifier: CATEGORY }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    list: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(reminderIn),
    permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await prepared;
      return permissionFrom(await Notifications.requestPermissionsAsync());
    },
    onTap(listener) {
      function hear(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        const { request } = response.notification;
        Notifications.clearLastNotificationResponse();
        // The tap that starts the app can come both ways.
        const tap = `${request.identifier}/${response.notification.date}/${response.actionIdentifier}`;
        if (heard.has(tap)) return;
        heard.add(tap);
        void Notifications.dismissNotificationAsync(request.identifier);
        listener({
          target: reminderIn(request).target,
          isDone: response.actionIdentifier === DONE,
        });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(hear);
      hear(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    openAlarmSettings: Platform.select({
      android: () =>
        void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(() =>
          Linking.openSettings(),
        ),
    }),
  };
}
