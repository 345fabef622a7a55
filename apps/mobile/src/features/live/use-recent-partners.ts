import type { RecentPartner } from '@coach/core/live/partners';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount } from '@/account/use-account';
import { useServices } from '@/services/services';

interface RecentPartners {
  partners: RecentPartner[];
  remove: (partner: RecentPartner) => Promise<void>;
}

/** Empty while she is signed out or the server is away: the list is a short cut, and a code always works. */
export function useRecentPartners(): RecentPartners {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();
  const [partners, setPartners] = useState<RecentPartner[]>([]);

  useFocusEffect(
    useCallback(() => {
      withToken((token) => liveSessions.recentPartners(token)).then(setPartners, () => setPartners([]));
    }, [liveSessions, withToken]),
  );

  async function remove({ id }: RecentPartner): Promise<void> {
    await withToken((token) => liveSessions.removePartner(token, id));
    setPartners((all) => all.filter((partner) => partner.id !== id));
  }

  return { partners, remove };
}
