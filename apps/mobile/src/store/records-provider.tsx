import { schemaAt } from '@coach/core/records/schemas';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { whenIdle } from '@/ui/when-idle';
import { openRecordStore } from './record-store';
import { StoreNotice } from './store-notice';
import { RecordStoreContext } from './use-records';

export function RecordsProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const [store] = useState(() => openRecordStore(storage));
  const isFromNewerApp = useStore(store.state, (state) => state.isFromNewerApp);
  useEffect(() => storage.onOutsideWrite?.(store.catchUp), [storage, store]);
  // A launch needs no schema. They load on first use, which should not be the tap that saves something.
  useEffect(() => whenIdle(() => schemaAt('profile')), []);

  if (isFromNewerApp) return <UpdateNeeded />;
  return (
    <RecordStoreContext value={store}>
      {children}
      <StoreNotice />
    </RecordStoreContext>
  );
}

function UpdateNeeded(): ReactNode {
  return (
    <Screen title="Update needed" narrow>
      <EmptyState
        icon={CircleArrowUp}
        title="Your records are safe"
        message="A newer version of the app saved them, so I’ve left them untouched. Update the app, or reload this page, to carry on."
      />
    </Screen>
  );
}
