import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalNotification, NotificationPermission, Push } from '@/shared/services';

import { dialogs } from './DialogHost';

interface NotificationCenter {
  permission: NotificationPermission;
  scheduled: LocalNotification[];
  visible: LocalNotification[];
}

/** What a phone's system keeps for the app. Clearing the site's data resets the permission. */
export const useNotificationCenter = create<NotificationCenter>()(
  persist((): NotificationCenter => ({ permission: 'requestable', scheduled: [], visible: [] }), {
    name: 'preview.notifications',
  }),
);
const { getState, setState } = useNotificationCenter;

const receiveListeners = new Set<() => void>();
const openListeners = new Set<(chequeId: string) => void>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function omitCheque(notifications: LocalNotification[], chequeId: string): LocalNotification[] {
  return notifications.filter((notification) => notification.chequeId !== chequeId);
}

export function showDueNotifications(): void {
  const { scheduled, visible } = getState();
  const due = scheduled.filter(({ triggerAt }) => triggerAt <= Date.now());
  if (due.length === 0) return;
  setState({
    scheduled: scheduled.filter((notification) => !due.includes(notification)),
    visible: [...visible, ...due],
  });
  receiveListeners.forEach((listener) => listener());
}

export function dismissNotification(chequeId: string): void {
  setState({ visible: omitCheque(getState().visible, chequeId) });
}

export function openNotification(chequeId: string): void {
  dismissNotification(chequeId);
  openListeners.forEach((listener) => listener(chequeId));
}

export const notifications: Omit<Push, 'register'> = {
  getPermission: async () => getState().permission,
  async requestPermission() {
    const isAllowed = await dialogs.confirm({
      title: 'Allow Dueleaf to send you notifications?',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    });
    setState({ permission: isAllowed ? 'granted' : 'denied' });
    return getState().permission;
  },
  onReceive: (listener) => addListener(receiveListeners, listener),
  onOpen: (listener) => addListener(openListeners, listener),
  async scheduleNotification(notification) {
    const others = omitCheque(getState().scheduled, notification.chequeId);
    setState({ scheduled: [...others, notification] });
  },
  wasShown: async ({ chequeId }) =>
    getState().scheduled.every((item) => item.chequeId !== chequeId),
  async cancelNotification(chequeId) {
    setState({ scheduled: omitCheque(getState().scheduled, chequeId) });
  },
  async clearNotifications() {
    setState({ scheduled: [], visible: [] });
  },
};
