import { LIVE_TIMING } from '@coach/core/live/timing';
import { useAccount } from '@/account/use-account';
import { useServices } from '@/services/services';

const FIRST_RETRY_MS = 1000;

/** Ends the session for both. Offline it keeps trying after she has left the screen, for as long as an invite lasts. */
export function useEndSession(sessionId: string): () => void {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();

  function end(retryMs: number): void {
    withToken((token) => liveSessions.end(token, sessionId)).catch(() => {
      if (retryMs < LIVE_TIMING.inviteMs) setTimeout(() => end(2 * retryMs), retryMs);
    });
  }
  return () => end(FIRST_RETRY_MS);
}
