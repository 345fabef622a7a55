import { resolve } from 'node:path';

/** npm runs the studio in the project's root, but she names files from where she stands. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export const mediaDirOf = (option: string | undefined): string =>
  option ? typedPath(option) : resolve('media');

/** Reads a numeric option, or says what it should have been. */
export function wholeNumber(name: string, text: string, min: number, max: number): number {
  const value = Number(text);
  if (text.trim() !== '' && Number.isInteger(value) && value >= min && value <= max) return value;
  throw new Error(`${name} takes a whole number from ${min} to ${max}, not "${text}".`);
}
