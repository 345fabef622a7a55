import { minutesOf } from '@coach/core/calendar/minutes';

/** "1 move", "8 moves". */
export const plural = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "30 min". */
export const formatMinutes = (durationSec: number): string => `${minutesOf({ durationSec })} min`;

/** "26:40". Rounds up, so that a countdown reads 0:00 only when it is over. */
export function formatCountdown(seconds: number): string {
  const whole = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "30 min · Intermediate", from whichever facts there are. */
export const factsLine = (facts: (string | undefined)[]): string => facts.filter(Boolean).join(' · ');
