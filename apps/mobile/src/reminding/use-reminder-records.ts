import type { ReminderRecords } from '@coach/core/reminders/week';
import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '@/store/use-records';

export function useReminderRecords(): ReminderRecords {
  return useRecords(
    useShallow(({ reminders, preferences, plans, profile }) => ({ reminders, preferences, plans, profile })),
  );
}
