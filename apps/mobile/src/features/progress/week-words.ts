import { shortDate } from '@coach/core/calendar/format';
import type { Week } from '@coach/core/progress/weeks';
import { EFFORT } from '@coach/core/records/log';
import { plural } from '@/ui/format';

export const weekName = (week: Week, weeks: readonly Week[]): string =>
  week === weeks.at(-1) ? 'This week so far' : `Week of ${shortDate(week.start)}`;

export const minutesInWords = ({ minutes }: Week): string => plural(minutes, 'minute');

export const effortInWords = ({ effort }: Week): string =>
  effort === null ? 'No workouts' : `Effort ${effort} of ${EFFORT.max}`;
