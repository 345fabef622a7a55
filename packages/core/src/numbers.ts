export const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** The mean, or null of nothing. */
export function meanOf<T>(items: readonly T[], valueOf: (item: T) => number): number | null {
  return items.length === 0 ? null : sumOf(items, valueOf) / items.length;
}
