import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useRecordStore } from '@/store/use-records';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { LogEditor } from './log-editor';

export function LogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useRecordStore();
  // Read once, so that a log she has just deleted is still in view as the screen slides away.
  const [log] = useState(() => store.records().logs.find((candidate) => candidate.id === id));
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
