import Constants from 'expo-constants';

/** Defaults to the dev server on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;
}
