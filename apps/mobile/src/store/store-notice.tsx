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

function noticeOf(unreadable: string[]): string | undefined {
  if (unreadable.length === 0) return undefined;
  const advice = unreadable.includes('fit')
    ? 'Please answer “Make it fit” again, in Settings, before your next workout.'
    : 'Everything else is here.';
  return `I’ve kept aside ${plural(unreadable.length, 'saved record')} that I couldn’t read. ${advice}`;
}

/** Tells her of a save that failed, or of records that could not be read. */
export function StoreNotice(): ReactNode {
  const store = useRecordStore();
  const failure = useServices().storage.isBlocked ? BLOCKED : NO_ROOM;
  const hasFailedSave = useStore(store.state, (state) => state.hasFailedSave);
  const unreadable = useStore(store.state, (state) => noticeOf(state.unreadable));
  if (!hasFailedSave && !unreadable) return null;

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
