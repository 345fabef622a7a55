import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { LogEditor } from './log-editor';

export function LogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useRecords(({ logs }) => logs.find((candidate) => candidate.id === id));
  // A log that she has just deleted stays in view while the screen slides away.
  const [opened] = useState(stored);
  const log = stored ?? opened;
  if (log) return <LogEditor log={log} />;
  return (
    <Screen title="Your workout" back narrow>
      <EmptyState
        icon={FileX}
        title="I can’t find this workout"
        message="It may have been deleted, or logged on another device."
        action={{ label: 'Go to Progress', onPress: () => router.dismissTo('/progress') }}
      />
    </Screen>
  );
}
