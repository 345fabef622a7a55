import type { CalendarDate } from '../calendar/date';
import { dayOfMonth, shortDate } from '../calendar/format';

const INTERVALS = 3;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Four round marks from zero that reach `highest`. */
export function minuteTicks(highest: number): number[] {
  const least = Math.max(highest / INTERVALS, 10);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= least) ?? 10);
  return Array.from({ length: INTERVALS + 1 }, (_, index) => index * step);
}

interface WeekLabel {
  index: number;
  text: string;
}

/** At most `room` labels, evenly spaced and ending in "Now". A month is named where it changes. */
export function weekLabels(starts: readonly CalendarDate[], room: number): WeekLabel[] {
  const last = starts.length - 1;
  const stride = Math.ceil(starts.length / Math.max(room, 1));
  const shown = starts
    .map((start, index) => ({ start, index }))
    .filter(({ index }) => (last - index) % stride === 0);
  return shown.map(({ start, index }, position) => {
    if (index === last) return { index, text: 'Now' };
    const isSameMonth = shown[position - 1]?.start.slice(0, 7) === start.slice(0, 7);
    return { index, text: isSameMonth ? String(dayOfMonth(start)) : shortDate(start) };
  });
}
