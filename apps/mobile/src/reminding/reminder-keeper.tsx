import { REMINDER_TEXT } from '@coach/core/reminders/schedule';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import { Note } from '@/ui/note';
import { Surface } from '@/ui/surface';
import { TopBanner } from '@/ui/top-banner';
import { reconcileReminders } from './reconcile';
import { noteFailure, notePermission, useReminderStatus } from './reminder-status';
import { useUpcomingReminders } from './use-upcoming-reminders';

function openToday(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Keeps the system's notifications in step with her records, her permission and her clock. */
function useReminderSync(): void {
  const { notifications } = useServices();
  const isPermissionKnown = useReminderStatus(({ permission }) => permission !== undefined);
  const upcoming = useUpcomingReminders();

  useEffect(() => {
    const check = (): void => notePermission(notifications.permission());
    check();
    const appState = AppState.addEventListener('change', check);
    return () => appState.remove();
  }, [notifications]);

  useEffect(() => {
    if (!isPermissionKnown) return;
    reconcileReminders(notifications, upcoming).then(
      () => useReminderStatus.setState({ hasFailed: false }),
      noteFailure,
    );
  }, [notifications, isPermissionKnown, upcoming]);
}

/** Mounted once. Schedules her reminders, answers a tap on one, and shows one that falls due in a browser. */
export function ReminderKeeper(): ReactNode {
  const { notifications } = useServices();
  const [isDue, setIsDue] = useState(false);
  useReminderSync();

  useEffect(() => notifications.onDue?.(() => setIsDue(true)), [notifications]);
  useEffect(() => {
    return notifications.onOpened(() => {
      setIsDue(false);
      openToday();
    });
  }, [notifications]);

  if (!isDue) return null;
  return (
    <TopBanner>
      <Surface role="alert" tone="deep" padding={0}>
        <Note icon={Bell} action={{ label: 'Got it', onPress: () => setIsDue(false) }}>
          {REMINDER_TEXT.title}. {REMINDER_TEXT.body}
        </Note>
      </Surface>
    </TopBanner>
  );
}
