const ELSEWHERE = /^https?:\/\/\S+$/i;

const withSlashes = (path: string): string => path.replaceAll('\\', '/');
const loosely = (path: string): string => path.normalize('NFC').toLowerCase();
const encodePath = (path: string): string => path.split('/').map(encodeURIComponent).join('/');

/**
 * Gives the address of the file that an editor meant, or undefined if there is none. Her laptop may ignore
 * letter case in file names while the server does not.
 */
export function mediaUrlFinder(files: readonly string[]): (typed: string) => string | undefined {
  const exact = new Set(files.map(withSlashes));
  const alike = new Map<string, string>();
  for (const path of exact) alike.set(loosely(path), path).set(loosely(encodePath(path)), path);

  return (typed) => {
    if (ELSEWHERE.test(typed)) return typed;
    const path = withSlashes(typed).replace(/^\.?\/?(media\/)?/i, '');
    const found = exact.has(path) ? path : alike.get(loosely(path));
    return found?.includes('.') ? `/media/${encodePath(found)}` : undefined;
  };
}
