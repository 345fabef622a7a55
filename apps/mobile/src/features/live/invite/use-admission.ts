import type { Admission } from '@coach/core/live/session';
import { router, useNavigation } from 'expo-router';
import { useAccount } from '@/account/use-account';
import { useAttempt, type Attempt } from '@/account/use-attempt';

type AskForSeat = (token: string) => Promise<Admission>;

/** Asks the server for a seat, and takes her to the session once she has one. */
export function useAdmission(): Omit<Attempt, 'run'> & { enter: (ask: AskForSeat) => void } {
  const { withToken, rememberLobby } = useAccount();
  const navigation = useNavigation();
  const { run, ...attempt } = useAttempt();

  async function enter(ask: AskForSeat): Promise<void> {
    const { session } = await withToken(ask);
    rememberLobby(session.id);
    // Joining is outside the main stack, so `replace` would mount a second one over the first.
    if (navigation.isFocused()) router.dismissTo(`/live/session/${session.id}`);
  }

  return { ...attempt, enter: (ask) => run(() => enter(ask)) };
}
