import type { Reminder } from '@coach/core/records/reminder';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { clockTime } from '@/reminding/clock-time';
import { useReminderSettings } from '@/reminding/use-reminder-settings';
import type { NotificationPermission } from '@/services/data';
import { useServices } from '@/services/services';
import { plural } from '@/ui/format';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { SwitchRow } from '@/ui/switch-row';

const PERMISSION_LABEL: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  denied: 'Turned off',
  undetermined: 'Not set',
  in_app_only: 'In the app',
};

/** "5 days, 18:00" */
function summariseReminders(week: readonly Reminder[]): string {
  const times = week.filter(({ enabled }) => enabled).map(({ time }) => time);
  const [first] = times;
  if (first === undefined) return 'No days';
  const days = plural(times.length, 'day');
  return times.every((time) => time === first) ? `${days}, ${clockTime(first)}` : days;
}

const openReminders = (): void => router.push('/reminders');

export function RemindersGroup(): ReactNode {
  const { remindsWhileClosed } = useServices().notifications;
  const { isOn, week, permission, turn } = useReminderSettings();

  function turnOnOrOff(on: boolean): void {
    turn(on);
    // The switch alone would promise reminders that cannot come. The screen says why.
    if (on && permission === 'denied') openReminders();
  }

  return (
    <RowGroup title="Reminders">
      <SwitchRow
        icon={Bell}
        title="Remind me"
        detail={isOn && !remindsWhileClosed ? 'While the app is open' : undefined}
        on={isOn}
        onChange={turnOnOrOff}
      />
      <Row icon={Clock} title="Times" value={summariseReminders(week)} chevron onPress={openReminders} />
      <Row
        icon={Smartphone}
        title="Notifications"
        value={permission && PERMISSION_LABEL[permission]}
        chevron
        onPress={openReminders}
      />
    </RowGroup>
  );
}
