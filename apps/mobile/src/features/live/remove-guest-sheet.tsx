import type { ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { useAttempt } from '@/account/use-attempt';
import { useServices } from '@/services/services';
import { ConfirmSheet } from '@/ui/confirm-sheet';

interface Props {
  sessionId: string;
  guestName: string;
  onClose: () => void;
}

export function RemoveGuestSheet({ sessionId, guestName, onClose }: Props): ReactNode {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();
  const { run, busy, failure } = useAttempt();
  return (
    <ConfirmSheet
      danger
      title={`Remove ${guestName}?`}
      message="She leaves this session, and you get a new code to share."
      confirmLabel="Remove"
      busy={busy}
      error={failure}
      onConfirm={() =>
        run(() => withToken((token) => liveSessions.removeGuest(token, sessionId)).then(onClose))
      }
      onClose={onClose}
    />
  );
}
