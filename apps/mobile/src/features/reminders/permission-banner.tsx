import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { noteFailure } from '@/reminding/reminder-status';
import { useReminderSettings } from '@/reminding/use-reminder-settings';
import { useServices } from '@/services/services';
import { Note } from '@/ui/note';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function PermissionBanner(): ReactNode {
  const { notifications } = useServices();
  const { isOn, permission, askPermission } = useReminderSettings();
  const [showsDirections, setShowsDirections] = useState(false);

  function openSettings(): void {
    if (notifications.openSettings) notifications.openSettings().catch(noteFailure);
    else setShowsDirections(true);
  }

  if (permission === 'undetermined' && isOn) {
    return (
      <Note icon={BellOff} action={{ label: 'Allow', onPress: askPermission }}>
        I need your permission before I can remind you.
      </Note>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <>
      <Note icon={BellOff} action={{ label: 'Open settings', onPress: openSettings }}>
        Notifications are turned off, so I can’t remind you.
      </Note>
      {showsDirections && (
        <Sheet title="Allow notifications" onClose={() => setShowsDirections(false)}>
          <Text color="muted">
            A page can’t open your browser’s settings. Choose the icon beside the web address, allow
            notifications for this site, then reload.
          </Text>
        </Sheet>
      )}
    </>
  );
}
