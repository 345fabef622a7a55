/** The browser's localStorage, or null where her settings block site data: even naming it then throws. */
export function siteStorage(): Storage | null {
  try {
    return window.localStorage;
  } catch {
    return null;
  }
}
