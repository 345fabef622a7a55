import type { AccountMessage } from '@coach/core/live/messages';
import type { Invite } from '@coach/core/live/partners';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { useEffect, useState } from 'react';
import { useAccount } from '@/account/use-account';
import { onReturn } from '@/services/on-return';
import { useServices } from '@/services/services';
import { openLine } from '../connection/line';

/** The invites that are open to her, for as long as she is signed in and the app is open. */
export function useInvites(): { invites: Invite[]; decline: (invite: Invite) => void } {
  const { liveChannel, liveSessions, connectivity } = useServices();
  const { account, withToken, forgetToken } = useAccount();
  const [invites, setInvites] = useState<Invite[]>([]);

  useEffect(() => {
    if (!account) return;
    const line = openLine<AccountMessage>({
      admit: async () => {
        // A refused socket gives no reason, so an ordinary call first finds out whether her token still holds.
        await withToken((token) => liveSessions.recentPartners(token));
        return (listener) => liveChannel.openInbox(account.token, listener);
      },
      pingMs: LIVE_TIMING.accountPingMs,
      onMessage: (message) => {
        if (message.type === 'invites') setInvites(message.invites);
      },
      // With no word from the server, any of them may have been withdrawn.
      onDrop: () => setInvites([]),
      onEnd: (reason) => {
        if (reason === 'signed_out') forgetToken(account.token);
      },
    });
    const stopWaking = onReturn(connectivity, () => line.wake());
    return () => {
      stopWaking();
      line.close();
      setInvites([]);
    };
  }, [account, connectivity, forgetToken, liveChannel, liveSessions, withToken]);

  function decline(invite: Invite): void {
    setInvites(invites.filter((other) => other !== invite));
    // If the server does not hear of it, the invite runs out by itself.
    withToken((token) => liveSessions.declineInvite(token, invite.sessionId)).catch(() => undefined);
  }

  return { invites, decline };
}
