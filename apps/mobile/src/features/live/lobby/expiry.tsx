import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactNode } from 'react';
import { formatCountdown } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { ServerClock } from '../connection/server-clock';

/** Counts down on the server's clock, which is the one that decides. */
export function Expiry({ expiresAt, clock }: { expiresAt: string; clock: ServerClock }): ReactNode {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const ticker = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(ticker);
  }, [clock]);
  const leftSec = Math.floor((Date.parse(expiresAt) - now) / 1000);

  return (
    <Inline gap={4}>
      <Icon glyph={Hourglass} size={16} color="accent" />
      <Text variant="label" color="accent" style={{ fontVariant: ['tabular-nums'] }}>
        {leftSec > 0 ? `Expires in ${formatCountdown(leftSec)}` : 'Expired'}
      </Text>
    </Inline>
  );
}
