import { localDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import { yearOf } from '@coach/core/calendar/nearby-date';
import type { Backup } from '@coach/core/records/backup';
import { restore } from '@coach/core/records/restore';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Note } from '@/ui/note';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

/** What restoring this backup would do. */
export function RestorePreview({ backup }: { backup: Backup }): ReactNode {
  const here = useRecords((records) => records);
  const { addedLogs, correctedLogs, backupLeads } = restore(here, backup.records);
  const made = localDate(new Date(backup.createdAt));
  return (
    <>
      <RowGroup title={`Backed up on ${longDate(made)} ${yearOf(made)}`}>
        <Row title="Workouts to add" value={String(addedLogs)} />
        {correctedLogs > 0 && (
          <Row
            title="Workouts to update"
            detail="The backup has your later edits"
            value={String(correctedLogs)}
          />
        )}
        {here.logs.length > 0 && (
          <Row title="Workouts already here" detail="They all stay" value={String(here.logs.length)} />
        )}
      </RowGroup>
      <Note icon={Info}>
        {backupLeads
          ? 'Your profile, plan and settings will be the ones in the backup.'
          : 'This device is up to date, so your profile, plan and settings stay as they are.'}
      </Note>
    </>
  );
}
