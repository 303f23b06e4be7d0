import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Answer, Notice } from "./contract";

const CATEGORY = "drive";
/** Android lets a driver silence one channel, and still hear that tracking has stopped. */
const CHANNELS = { drives: "Recorded drives", problems: "Tracking problems" };

const button = (identifier: Answer, buttonTitle: string) => ({
  identifier,
  buttonTitle,
  // Business shows the drive to the team, so a locked iPhone asks who is pressing.
  options: { opensAppToForeground: false, isAuthenticationRequired: identifier === "business" },
});

export async function prepareNotifications(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    button("business", "Business"),
    button("personal", "Personal"),
  ]);
  if (Platform.OS !== "android") return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export async function notify({ id, title, body, at, classifiable }: Notice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await prepareNotifications();
  const channelId: keyof typeof CHANNELS = classifiable ? "drives" : "problems";
  const atOnce = Platform.OS === "android" ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, ...(classifiable && { categoryIdentifier: CATEGORY }) },
    trigger: at ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId } : atOnce,
  });
}

export async function withdraw(noticeId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(noticeId);
  await Notifications.dismissNotificationAsync(noticeId);
}

export const clearNotices = () => Notifications.dismissAllNotificationsAsync();
