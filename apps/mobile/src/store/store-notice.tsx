import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { plural } from '@/ui/format';
import { ErrorNote } from '@/ui/note';
import { TopBanner } from '@/ui/top-banner';
import { useRecordStore } from './use-records';

const NO_ROOM = 'I couldn’t save that. Free some space on this device, then try again.';
const BLOCKED =
  'I couldn’t save that. Allow cookies and site data for this site in your browser, then reload.';

/** Tells her of a save that failed, or of records that could not be read. */
export function StoreNotice(): ReactNode {
  const store = useRecordStore();
  const failure = useServices().storage.isBlocked ? BLOCKED : NO_ROOM;
  const hasFailedSave = useStore(store.state, (state) => state.hasFailedSave);
  const unreadableCount = useStore(store.state, (state) => state.unreadableCount);
  if (!hasFailedSave && unreadableCount === 0) return null;

  const unreadable = `I’ve kept aside ${plural(unreadableCount, 'saved record')} that I couldn’t read. Everything else is here.`;
  return (
    <TopBanner>
      <ErrorNote
        message={hasFailedSave ? failure : unreadable}
        action={{
          label: 'Dismiss',
          onPress: hasFailedSave ? store.dismissFailedSave : store.setUnreadableAside,
        }}
      />
    </TopBanner>
  );
}
