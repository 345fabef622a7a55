import Constants from 'expo-constants';

/** A release is told its server. In development the server runs on the machine that the bundle came from. */
export function serverUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return new URL(process.env.EXPO_PUBLIC_SERVER_URL).origin;

  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler) throw new Error('This build was made without EXPO_PUBLIC_SERVER_URL');
  return `http://${new URL(`http://${bundler}`).hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
