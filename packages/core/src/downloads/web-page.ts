/** Enough of a file's start to tell a page from a picture or a film. */
export const SNIFF_BYTES = 32;

/** A Wi-Fi sign-in page answers for any address, with status 200. */
export const isWebPage = (start: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?\s*<[!a-z]/i.test(String.fromCharCode(...start));
