import { localDate } from '@coach/core/calendar/date';
import { shortDate } from '@coach/core/calendar/format';
import type { RecentPartner } from '@coach/core/live/partners';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/account/use-attempt';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Medallion } from '@/ui/medallion';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { useRecentPartners } from '../use-recent-partners';

export function PartnerList(): ReactNode {
  const { partners, remove } = useRecentPartners();
  const [chosen, setChosen] = useState<RecentPartner>();
  if (partners.length === 0) return null;

  return (
    <>
      <RowGroup title="Recent partners">
        {partners.map((partner) => (
          <Row
            key={partner.id}
            leading={<Medallion of={partner.displayName} tone="yoga" size={40} />}
            title={partner.displayName}
            detail={`Last together on ${shortDate(localDate(new Date(partner.lastJoinedAt)))}`}
            action={
              <Button
                variant="quiet"
                label="Remove"
                aria-label={`Remove ${partner.displayName}`}
                onPress={() => setChosen(partner)}
              />
            }
          />
        ))}
      </RowGroup>
      {chosen && (
        <RemovePartnerSheet
          name={chosen.displayName}
          remove={() => remove(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

interface SheetProps {
  name: string;
  remove: () => Promise<void>;
  onClose: () => void;
}

function RemovePartnerSheet({ name, remove, onClose }: SheetProps): ReactNode {
  const { run, busy, failure } = useAttempt();
  return (
    <ConfirmSheet
      danger
      title={`Remove ${name}?`}
      message="She won’t be able to send you invites. You can still train together with a new code."
      confirmLabel="Remove"
      busy={busy}
      error={failure}
      onConfirm={() => run(() => remove().then(onClose))}
      onClose={onClose}
    />
  );
}
