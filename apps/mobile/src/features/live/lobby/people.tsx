import type { Partner } from '@coach/core/live/messages';
import type { Role } from '@coach/core/live/session';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRecords } from '@/store/use-records';
import { Badge } from '@/ui/badge';
import { useLayout } from '@/ui/layout';
import { Medallion } from '@/ui/medallion';
import { Row, type RowProps } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';

interface Props {
  role: Role;
  partner: Partner | null;
  /** Stands beside the partner. */
  action?: ReactNode;
}

const PRESENCE: Record<Partner['status'], ReactNode> = {
  active: <Badge label="Here" icon={Check} tone="brand" />,
  paused: <Badge label="Loading" icon={Clock} tone="line" />,
  disconnected: <Badge label="Away" icon={Clock} tone="fill" />,
};

export function People({ role, partner, action }: Props): ReactNode {
  const displayName = useRecords(({ profile }) => profile?.displayName);
  const [mine, hers] = role === 'host' ? ['Host', 'Guest'] : ['Guest', 'Host'];
  const { cramped } = useLayout();

  /** Beside a name on a narrow line, the badge would break it in two. */
  function standing(part: string, status: Partner['status']): Pick<RowProps, 'detail' | 'value'> {
    if (!cramped) return { detail: part, value: PRESENCE[status] };
    const detail = (
      <Inline wrap gap={8}>
        <Text variant="small" color="muted">
          {part}
        </Text>
        {PRESENCE[status]}
      </Inline>
    );
    return { detail };
  }

  return (
    <RowGroup>
      <Row
        leading={<Medallion of={displayName ?? User} size={44} />}
        title="You"
        {...standing(mine, 'active')}
      />
      <View aria-live="polite">
        {partner ? (
          <Row
            leading={<Medallion of={partner.displayName} tone="yoga" size={44} />}
            title={partner.displayName}
            {...standing(hers, partner.status)}
            action={action}
          />
        ) : (
          <Row
            leading={<Medallion of={User} tone="fill" size={44} />}
            title="Your friend"
            detail="Not here yet"
          />
        )}
      </View>
    </RowGroup>
  );
}
