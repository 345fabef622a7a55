import { useEffect, useMemo } from 'react';
import { useAccount } from '@/account/use-account';
import { onReturn } from '@/services/on-return';
import { useServices } from '@/services/services';
import { RoomClient } from './room-client';

export function useRoomClient(sessionId: string): RoomClient {
  const { liveChannel, liveSessions, connectivity } = useServices();
  const { withToken } = useAccount();
  const client = useMemo(
    () => new RoomClient(liveChannel, () => withToken((token) => liveSessions.rejoin(token, sessionId))),
    [liveChannel, liveSessions, withToken, sessionId],
  );
  useEffect(() => client.enter(), [client]);
  useEffect(() => onReturn(connectivity, () => client.wake()), [connectivity, client]);
  return client;
}
