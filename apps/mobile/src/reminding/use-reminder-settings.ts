import type { Reminder } from '@coach/core/records/reminder';
import {
  followsPlan,
  weekOfReminders,
  withRemindersEdited,
  withRemindersSwitched,
} from '@coach/core/reminders/week';
import type { NotificationPermission } from '@/services/data';
import { useServices } from '@/services/services';
import { useChangeRecords } from '@/store/use-records';
import { notePermission, useReminderStatus } from './reminder-status';
import { useReminderRecords } from './use-reminder-records';

interface ReminderSettings {
  isOn: boolean;
  isFollowingPlan: boolean;
  /** A reminder for each weekday from Monday. */
  week: Reminder[];
  permission: NotificationPermission | undefined;
  askPermission: () => void;
  turn: (on: boolean) => void;
  followPlan: (on: boolean) => void;
  edit: (edit: (reminder: Reminder) => Reminder) => void;
}

export function useReminderSettings(): ReminderSettings {
  const { notifications } = useServices();
  const change = useChangeRecords();
  const permission = useReminderStatus((status) => status.permission);
  const saved = useReminderRecords();
  const askPermission = (): void => notePermission(notifications.requestPermission());

  return {
    isOn: saved.preferences.remindersOn,
    isFollowingPlan: followsPlan(saved),
    week: weekOfReminders(saved),
    permission,
    askPermission,
    turn(remindersOn) {
      const isSaved = change((records) => withRemindersSwitched(records, { remindersOn }));
      if (isSaved && remindersOn && permission === 'undetermined') askPermission();
    },
    followPlan: (remindersFollowPlan) =>
      change((records) => withRemindersSwitched(records, { remindersFollowPlan })),
    edit: (edit) => change((records) => withRemindersEdited(records, edit)),
  };
}
