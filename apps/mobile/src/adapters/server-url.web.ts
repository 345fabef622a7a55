/** The server that served this page, or in development the one beside it. */
export function serverUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return new URL(process.env.EXPO_PUBLIC_SERVER_URL).origin;

  const url = new URL(location.origin);
  url.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? url.port;
  return url.origin;
}
