import type { Reminder } from '@coach/core/records/reminder';
import { weekOfReminders } from '@coach/core/reminders/week';
import type { NotificationPermission } from '@/services/data';
import { useServices } from '@/services/services';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { notePermission, useReminderStatus } from './reminder-status';

interface ReminderSettings {
  isOn: boolean;
  /** A reminder for each weekday from Monday. */
  week: Reminder[];
  permission: NotificationPermission | undefined;
  askPermission: () => void;
  turn: (on: boolean) => void;
  edit: (edit: (reminder: Reminder) => Reminder) => void;
}

export function useReminderSettings(): ReminderSettings {
  const { notifications } = useServices();
  const change = useChangeRecords();
  const permission = useReminderStatus((status) => status.permission);
  const isOn = useRecords(({ preferences }) => preferences.remindersOn);
  const reminders = useRecords((records) => records.reminders);
  const plans = useRecords((records) => records.plans);
  const profile = useRecords((records) => records.profile);
  const askPermission = (): void => notePermission(notifications.requestPermission());

  return {
    isOn,
    week: weekOfReminders({ reminders, plans, profile }),
    permission,
    askPermission,
    turn(remindersOn) {
      const isSaved = change((records) => ({
        preferences: { ...records.preferences, remindersOn },
        reminders: weekOfReminders(records),
      }));
      if (isSaved && remindersOn && permission === 'undetermined') askPermission();
    },
    edit: (edit) => change((records) => ({ reminders: weekOfReminders(records).map(edit) })),
  };
}
