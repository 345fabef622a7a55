import { useAccount } from '@/account/use-account';
import { wipeMedia } from '@/media/wipe';
import { clearReminders } from '@/reminding/reconcile';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { dismissToast, showToast } from '@/ui/toast';

/** Wipes her records, downloads, token and reminders. It needs no network, and no step waits on another. */
export function useDeleteAll(): () => void {
  const services = useServices();
  const store = useRecordStore();
  const { signOut } = useAccount();

  async function wipeTheRest(): Promise<void> {
    const outcomes = await Promise.allSettled([
      clearReminders(services.notifications),
      signOut(),
      wipeMedia(services),
      Promise.resolve().then(() => services.documents.removeCopies?.()),
    ]);
    if (outcomes.every(({ status }) => status === 'fulfilled')) return;
    // She is in Onboarding by now, so there is no screen of ours left to say it on.
    showToast('Your records are deleted, but I couldn’t clear everything else.', {
      label: 'Retry',
      onPress: () => void wipeTheRest(),
    });
  }

  return () => {
    // An Undo still on offer would write a record back.
    dismissToast();
    store.erase();
    void wipeTheRest();
  };
}
