import type { Records } from '@coach/core/records/records';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ChangeRecords, RecordStore } from './record-store';

export const RecordStoreContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) throw new Error('Her records are available only inside <RecordsProvider>');
  return store;
}

/** `select` must give a stored value or a primitive: a fresh object would never compare equal. */
export function useRecords<T>(select: (records: Records) => T): T {
  return useStore(useRecordStore().state, ({ records }) => select(records));
}

export function useChangeRecords(): ChangeRecords {
  return useRecordStore().change;
}
