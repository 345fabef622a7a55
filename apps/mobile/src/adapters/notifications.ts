import { REMINDER_TEXT } from '@coach/core/reminders/schedule';
import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '@/services/data';

const CHANNEL_ID = 'reminders';

/** Android 13 shows its permission prompt only to an app that has a channel. Her own settings for it stand. */
async function openChannel(): Promise<Expo.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workout reminders',
    importance: Expo.AndroidImportance.DEFAULT,
  });
}

async function permissionFrom(
  ask: () => Promise<Expo.NotificationPermissionsStatus>,
  hasAsked: boolean,
): Promise<NotificationPermission> {
  const channel = await openChannel();
  if (channel?.importance === Expo.AndroidImportance.NONE) return 'denied';
  const { status, canAskAgain, ios } = await ask();
  if (status === Expo.PermissionStatus.GRANTED) return 'granted';
  if (ios?.status === Expo.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // Android reports "denied" before she has ever been asked.
  return canAskAgain && !hasAsked ? 'undetermined' : 'denied';
}

export function deviceNotifications(): Notifications {
  let hasAsked = false;
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    remindsWhileClosed: true,
    permission: () => permissionFrom(Expo.getPermissionsAsync, hasAsked),
    requestPermission() {
      hasAsked = true;
      return permissionFrom(Expo.requestPermissionsAsync, hasAsked);
    },
    openSettings: () => Linking.openSettings(),
    async pendingIds() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule({ id, at }) {
      // iOS turns the date into a countdown of whole seconds, and rejects one that has run out.
      if (at - Date.now() < 1000) return;
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: { ...REMINDER_TEXT, sound: true },
        trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    },
    cancel: Expo.cancelScheduledNotificationAsync,
    async clear() {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    },
    onOpened(listener) {
      const open = (): void => {
        Expo.clearLastNotificationResponse();
        listener();
      };
      if (Expo.getLastNotificationResponse()) open();
      const subscription = Expo.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
