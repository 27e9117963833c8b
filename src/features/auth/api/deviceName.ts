import Constants from 'expo-constants';

const MAX_NAME_LENGTH = 120;

/** Returns the name under which the user's other phones list this one. */
export function getDeviceName(): string | undefined {
  return [...(Constants.deviceName ?? '')].slice(0, MAX_NAME_LENGTH).join('').trim() || undefined;
}
