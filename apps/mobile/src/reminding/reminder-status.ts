import { create } from 'zustand';
import type { NotificationPermission } from '@/services/data';

interface ReminderStatus {
  /** Unknown until the system has answered. */
  permission?: NotificationPermission;
  /** The system refused the last call about reminders. */
  hasFailed: boolean;
}

export const useReminderStatus = create<ReminderStatus>(() => ({ hasFailed: false }));

export const canRemind = (permission: NotificationPermission | undefined): boolean =>
  permission === 'granted' || permission === 'in_app_only';

export const noteFailure = (): void => useReminderStatus.setState({ hasFailed: true });

export function notePermission(answer: Promise<NotificationPermission>): void {
  answer.then((permission) => useReminderStatus.setState({ permission }), noteFailure);
}
