import type { RecentPartner } from '@coach/core/live/partners';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { useAttempt } from '@/account/use-attempt';
import { useServices } from '@/services/services';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Medallion } from '@/ui/medallion';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { useRecentPartners } from '../use-recent-partners';

export function InvitePartners({ sessionId }: { sessionId: string }): ReactNode {
  const { partners } = useRecentPartners();
  if (partners.length === 0) return null;
  return (
    <RowGroup title="Recent partners">
      {partners.map((partner) => (
        <PartnerRow key={partner.id} sessionId={sessionId} partner={partner} />
      ))}
    </RowGroup>
  );
}

function PartnerRow({ sessionId, partner }: { sessionId: string; partner: RecentPartner }): ReactNode {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();
  const { run, busy, failure } = useAttempt();
  const [invited, setInvited] = useState(false);

  async function invite(): Promise<void> {
    await withToken((token) => liveSessions.invite(token, sessionId, partner.id));
    setInvited(true);
  }

  return (
    <Row
      leading={<Medallion of={partner.displayName} tone="yoga" size={44} />}
      title={partner.displayName}
      detail={invited ? 'She sees it when her app is open' : failure}
      action={
        invited ? (
          <Badge label="Invited" icon={Check} tone="brand" />
        ) : (
          <Button
            variant="quiet"
            label="Invite"
            aria-label={`Invite ${partner.displayName}`}
            busy={busy}
            onPress={() => run(invite)}
          />
        )
      }
    />
  );
}
