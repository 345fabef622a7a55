import { changedEntries, withEntries, type Entries } from '@coach/core/records/entries';
import { profileBehind } from '@coach/core/records/profile-behind';
import { NO_RECORDS, type Records } from '@coach/core/records/records';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/services/data';
import { StoredEntries } from './stored-entries';

interface StoreState {
  records: Records;
  /** A newer version of the app wrote her records, so this one neither reads nor writes them. */
  isFromNewerApp: boolean;
  /** The keys of the records that she should be told could not be read. */
  unreadable: string[];
  hasFailedSave: boolean;
}

/**
 * Changes the records that `recipe` returns, all together or not at all, and says whether it did.
 * A failure is also shown to her.
 */
export type ChangeRecords = (recipe: (records: Records) => Partial<Records>) => boolean;

export interface RecordStore {
  state: StoreApi<StoreState>;
  records: () => Records;
  change: ChangeRecords;
  /** Takes in what another tab has written. */
  catchUp: () => void;
  dismissFailedSave: () => void;
  /** Moves the records that cannot be read to where nothing overwrites or reports them. */
  setUnreadableAside: () => void;
  erase: () => void;
}

export function openRecordStore(storage: KeyValueStorage): RecordStore {
  const stored = new StoredEntries(storage);
  const state = createStore<StoreState>(() => ({
    records: NO_RECORDS,
    isFromNewerApp: false,
    unreadable: [],
    hasFailedSave: false,
  }));
  const records = (): Records => state.getState().records;

  function takeIn(entries: Entries): void {
    // A lost place in a workout is not worth alarming her about.
    const unreadable = stored.unreadableKeys().filter((key) => key !== 'checkpoint');
    const taken = withEntries(records(), entries);
    // Without a profile she would be sent through Onboarding, at the cost of her plan and her fit.
    const profile = taken.profile ?? (unreadable.includes('profile') ? profileBehind(taken.plans) : null);
    state.setState({ records: { ...taken, profile }, unreadable, hasFailedSave: false });
  }

  function catchUp(): void {
    if (stored.isFromNewerApp()) state.setState({ isFromNewerApp: true });
    else if (stored.hasNews()) takeIn(stored.readNews());
  }

  function save(entriesOf: (records: Records) => Entries): boolean {
    catchUp();
    if (state.getState().isFromNewerApp) return false;
    const entries = entriesOf(records());
    let written: Entries;
    try {
      written = stored.write(entries);
    } catch {
      state.setState({ hasFailedSave: true });
      return false;
    }
    if (written.size > 0) takeIn(written);
    return true;
  }

  catchUp();
  return {
    state,
    records,
    catchUp,
    change: (recipe) => save((current) => changedEntries(current, recipe(current))),
    dismissFailedSave: () => state.setState({ hasFailedSave: false }),
    setUnreadableAside: () =>
      save(
        ({ profile }) =>
          new Map(stored.unreadableKeys().map((key) => [key, key === 'profile' ? profile : null])),
      ),
    erase() {
      stored.erase();
      takeIn(stored.readNews());
    },
  };
}
