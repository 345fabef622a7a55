/** Anything that lasted at all is at least a minute. */
export function minutesOf({ durationSec }: { durationSec: number }): number {
  return durationSec > 0 ? Math.max(1, Math.round(durationSec / 60)) : 0;
}
