import { localDate, type CalendarDate } from '@coach/core/calendar/date';
import { useClock } from './use-clock';

export const useToday = (): CalendarDate => useClock(localDate);
