import AppWindow from 'lucide-react-native/icons/app-window';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useReminderStatus } from '@/reminding/reminder-status';
import { useNextReminder } from '@/reminding/use-next-reminder';
import { useReminderSettings } from '@/reminding/use-reminder-settings';
import { useServices } from '@/services/services';
import { ErrorNote, Note } from '@/ui/note';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { PermissionBanner } from './permission-banner';
import { ReminderTimes } from './reminder-times';

export function RemindersScreen(): ReactNode {
  const { notifications } = useServices();
  const { isOn, turn, isFollowingPlan, followPlan } = useReminderSettings();
  const hasFailed = useReminderStatus((status) => status.hasFailed);
  const next = useNextReminder();
  return (
    <Screen title="Reminders" back narrow>
      <PermissionBanner />
      {hasFailed && (
        <ErrorNote message="This device wouldn’t take your reminders. I’ll keep trying while the app is open." />
      )}
      {!notifications.remindsWhileClosed && (
        <Note icon={AppWindow}>In a browser I can remind you only while the app is open.</Note>
      )}
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          detail={next ? `Next: ${next}` : 'Nothing scheduled'}
          on={isOn}
          onChange={turn}
        />
        {isOn && (
          <SwitchRow
            icon={CalendarSync}
            title="Follow my plan"
            detail={
              isFollowingPlan ? 'On workout days, even when they move' : 'Off, so I keep to the days below'
            }
            on={isFollowingPlan}
            onChange={followPlan}
          />
        )}
      </RowGroup>
      {isOn && <ReminderTimes />}
      <Text variant="small" color="muted">
        When a day’s workout is already done, I skip its reminder.
      </Text>
    </Screen>
  );
}
