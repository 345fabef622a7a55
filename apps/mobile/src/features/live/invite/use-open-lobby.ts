import type { Admission } from '@coach/core/live/session';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount } from '@/account/use-account';
import { ServerError } from '@/services/server-error';
import { useServices } from '@/services/services';

/** A lobby that still has a seat for her: her phone may have closed the app while she was sending the invite. */
export function useOpenLobby(): Admission | undefined {
  const { liveSessions } = useServices();
  const { lobbyId, forgetLobby, withToken } = useAccount();
  const [found, setFound] = useState<Admission>();

  useFocusEffect(
    useCallback(() => {
      if (!lobbyId) return;
      withToken((token) => liveSessions.rejoin(token, lobbyId)).then(setFound, (error: unknown) => {
        if (error instanceof ServerError && error.code === 'session_over') forgetLobby(lobbyId);
      });
    }, [lobbyId, forgetLobby, liveSessions, withToken]),
  );

  return found?.session.id === lobbyId ? found : undefined;
}
