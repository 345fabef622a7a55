import type { AccountMessage } from '@coach/core/live/messages';
import type { Invite } from '@coach/core/live/partners';
import { useEffect, useState } from 'react';
import { useAccount } from '@/account/use-account';
import { useServices } from '@/services/services';
import { openLine } from '../connection/line';
import { onReturn } from '../connection/on-return';

/** Nothing here is urgent, and every ping wakes the radio. */
const PING_MS = 30_000;

/** The invites that are open to her, for as long as she is signed in and the app is open. */
export function useInvites(): Invite[] {
  const { liveChannel, liveSessions, connectivity } = useServices();
  const { account, withToken, signOut } = useAccount();
  const [invites, setInvites] = useState<Invite[]>([]);

  useEffect(() => {
    if (!account) return;
    const line = openLine<AccountMessage>({
      admit: async () => {
        // A refused socket gives no reason, so an ordinary call first finds out whether her token still holds.
        await withToken((token) => liveSessions.recentPartners(token));
        return (listener) => liveChannel.openInbox(account.token, listener);
      },
      pingMs: PING_MS,
      onMessage: (message) => {
        if (message.type === 'invites') setInvites(message.invites);
      },
      onEnd: (reason) => {
        if (reason === 'signed_out') void signOut();
      },
    });
    const stopWaking = onReturn(connectivity, () => line.wake());
    return () => {
      stopWaking();
      line.close();
      setInvites([]);
    };
  }, [account, connectivity, liveChannel, liveSessions, signOut, withToken]);

  return invites;
}
