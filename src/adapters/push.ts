import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { i18n } from '@/shared/i18n';
import type { NotificationPermission, Push } from '@/shared/services';

/** The server addresses the same channel in `adapters/gorush.py`. */
const ANDROID_CHANNEL_ID = 'cheques';
const ANDROID_15_API_LEVEL = 35;

/** Android needs a channel before it prompts or notifies. A later call translates its name. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('cheques:notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `status` as denied before the first prompt too, so `canAskAgain` decides. */
function parsePermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

function subscribeToTaps(listener: (chequeId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse) {
    // The native module keeps the last tap, and would report it again after a reload.
    Notifications.clearLastNotificationResponse();
    const chequeId = response.notification.request.content.data?.chequeId;
    if (typeof chequeId === 'string') listener(chequeId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createPush(): Push {
  const launchTime = Date.now();
  // React Native's `performance.now()` counts from the system's boot. It leaves out deep sleep,
  // so the boot was at this instant or earlier.
  const latestBootTime = launchTime - performance.now();
  const tappedChequeIds = new Set<string>();

  /**
   * On BOOT_COMPLETED, expo-notifications drops past triggers without showing them. Android 15 also
   * sends it when the user opens a force-stopped app. No background task runs before that.
   */
  function mayBeDropped(triggerAt: number): boolean {
    if (Platform.OS !== 'android') return false;
    const mayFollowForceStop =
      Platform.Version >= ANDROID_15_API_LEVEL && AppState.currentState === 'active';
    return triggerAt <= (mayFollowForceStop ? launchTime : latestBootTime);
  }

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },
    async register() {
      await createChannel();
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
    onOpen: (listener) =>
      subscribeToTaps((chequeId) => {
        tappedChequeIds.add(chequeId);
        listener(chequeId);
      }),
    async scheduleNotification({ chequeId, title, body, triggerAt }) {
      await createChannel();
      // On Android, a notification that shows at once would leave the scheduled one in place.
      await Notifications.cancelScheduledNotificationAsync(chequeId);
      const channelId = ANDROID_CHANNEL_ID;
      await Notifications.scheduleNotificationAsync({
        identifier: chequeId,
        content: { title, body, sound: true, data: { chequeId } },
        // iOS refuses a date in the past. A trigger with only a channel fires at once.
        trigger:
          triggerAt > Date.now()
            ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt }
            : { channelId },
      });
    },
    async wasShown({ chequeId, triggerAt }) {
      // Before Android 15, a force stop erases the alarm and leaves the request scheduled.
      const scheduled = await Notifications.getAllScheduledNotificationsAsync();
      if (scheduled.some(({ identifier }) => identifier === chequeId)) return false;
      if (!mayBeDropped(triggerAt)) return true;
      const presented = await Notifications.getPresentedNotificationsAsync();
      return (
        tappedChequeIds.has(chequeId) ||
        presented.some(({ request }) => request.identifier === chequeId)
      );
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
