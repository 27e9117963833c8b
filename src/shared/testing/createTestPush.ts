import type { Push } from '@/shared/services';

/** Notifications are permitted unless the test overrides `getPermission`. */
export function createTestPush(overrides: Partial<Push> = {}): Push {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    register: jest.fn().mockResolvedValue({ token: 'device-token', platform: 'ios' }),
    onReceive: jest.fn(() => jest.fn()),
    onOpen: jest.fn(() => jest.fn()),
    scheduleNotification: jest.fn().mockResolvedValue(undefined),
    wasShown: jest.fn().mockResolvedValue(true),
    cancelNotification: jest.fn().mockResolvedValue(undefined),
    clearNotifications: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}
