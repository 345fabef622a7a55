import { localDate } from '@coach/core/calendar/date';
import { backupFileName, writeBackup } from '@coach/core/records/backup';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import type { TextFile } from '@/services/data';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { ErrorNote } from '@/ui/note';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { historyCsv } from './history-csv';

export function RecordsGroup(): ReactNode {
  const { documents, region } = useServices();
  const store = useRecordStore();
  const [hasFailed, setHasFailed] = useState(false);

  function share(file: TextFile): void {
    setHasFailed(false);
    documents.share(file).catch(() => setHasFailed(true));
  }

  function backUp(): void {
    const now = new Date();
    share({
      name: backupFileName(localDate(now)),
      mimeType: 'application/json',
      text: writeBackup(store.records(), now),
    });
  }

  function exportHistory(): void {
    const text = historyCsv(store.records().logs, region.usesDecimalComma);
    share({ name: `coach-history-${localDate(new Date())}.csv`, mimeType: 'text/csv', text });
  }

  return (
    <>
      <RowGroup title="Your records">
        <Row icon={Upload} title="Back up" detail="One file, health answers included" onPress={backUp} />
        <Row icon={ArchiveRestore} title="Restore" chevron onPress={() => router.push('/restore')} />
        <Row icon={FileSpreadsheet} title="Export history as CSV" onPress={exportHistory} />
      </RowGroup>
      {hasFailed && (
        <ErrorNote message="I couldn’t share the file. Check that this device has free space, then try again." />
      )}
    </>
  );
}
