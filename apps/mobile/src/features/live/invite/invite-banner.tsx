import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Medallion } from '@/ui/medallion';
import { Row } from '@/ui/row';
import { Surface } from '@/ui/surface';
import { TopBanner } from '@/ui/top-banner';
import { useInvites } from './use-invites';

/** An invite from a recent partner. It shows over the tabs only, so it never interrupts a workout. */
export function InviteBanner(): ReactNode {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();
  const [declined, setDeclined] = useState<object>();
  const focused = useIsFocused();
  const invite = useInvites().find((open) => open !== declined);
  if (!invite || !focused) return null;

  const decline = (): void => {
    setDeclined(invite);
    // If the server does not hear of it, the invite runs out by itself.
    withToken((token) => liveSessions.declineInvite(token, invite.sessionId)).catch(() => undefined);
  };

  return (
    <TopBanner>
      <Surface role="alert" tone="deep" radius="panel" gap={8}>
        <Row
          leading={<Medallion of={invite.hostName} tone="yoga" />}
          title={`${invite.hostName} invited you to train`}
          detail={invite.videoTitle}
        />
        <Columns min={110}>
          <Button variant="quiet" label="Not now" onPress={decline} />
          <Button label="Join" onPress={() => router.push(`/join/${invite.code}`)} />
        </Columns>
      </Surface>
    </TopBanner>
  );
}
