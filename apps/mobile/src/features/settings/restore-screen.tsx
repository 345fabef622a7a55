import { readBackup, type Backup, type ReadBackup } from '@coach/core/records/backup';
import { restore } from '@coach/core/records/restore';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/services/services';
import { useChangeRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorNote } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { RestorePreview } from './restore-preview';

export function RestoreScreen(): ReactNode {
  const { documents } = useServices();
  const change = useChangeRecords();
  const [read, setRead] = useState<ReadBackup>();

  async function choose(): Promise<void> {
    try {
      const file = await documents.pick();
      if (file) setRead(await readBackup(file));
    } catch {
      setRead({ problem: 'I couldn’t open that file. Save it to this device, then choose it again.' });
    }
  }

  function apply(backup: Backup): void {
    if (!change((here) => restore(here, backup.records).records)) return;
    showToast('Your records are restored.');
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  if (read && 'backup' in read) {
    const answers = (
      <>
        <Button label="Restore" onPress={() => apply(read.backup)} />
        <Button variant="secondary" label="Choose another file" onPress={() => void choose()} />
      </>
    );
    return (
      <Screen title="Restore" back narrow footer={answers}>
        <RestorePreview backup={read.backup} />
      </Screen>
    );
  }
  return (
    <Screen title="Restore" back narrow>
      <EmptyState
        icon={ArchiveRestore}
        title="Bring your records back"
        message="Choose a file that you made with Back up. I’ll show you what’s in it before anything changes."
        action={{ label: 'Choose a backup', onPress: () => void choose() }}
      />
      <ErrorNote message={read && `${read.problem} Nothing has changed.`} />
    </Screen>
  );
}
