import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SignInForm } from '@/account/sign-in-form';
import { videoRoute } from '@/media/video-routes';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { Action } from '@/ui/note';
import { Screen } from '@/ui/screen';
import type { RoomClient } from '../connection/room-client';
import { LinkNote } from '../link-note';
import { Waiting } from '../waiting';
import { useGoSolo } from './use-go-solo';
import { WHY_OVER } from './why-over';

interface Props {
  client: RoomClient;
  sessionId: string;
  onEnterAgain: () => void;
}

/** Before she is let in, or once she no longer can be. A workout that she had begun is never locked in there. */
export function OutsideRoom({ client, sessionId, onEnterAgain }: Props): ReactNode {
  const { over, seat } = useStore(client.state);
  const checkpoint = useRecords((records) => records.checkpoint);
  const goSolo = useGoSolo();
  const solo = checkpoint?.liveSessionId === sessionId && {
    label: 'Continue solo',
    onPress: () => goSolo(checkpoint),
  };

  function wayOn(): Action | undefined {
    if (over === 'replaced') return { label: 'Continue here', onPress: onEnterAgain };
    if (solo) return solo;
    if (seat?.role !== 'host') return undefined;
    const address = videoRoute('/live/host', seat.video.id);
    return { label: 'Make a new invite', onPress: () => router.replace(address) };
  }

  if (over === 'signed_out') {
    return (
      <Screen narrow back gap={16} title="Sign in">
        <SignInForm onSignedIn={onEnterAgain} />
        {solo && <Button variant="secondary" {...solo} />}
      </Screen>
    );
  }

  const action = wayOn();
  return (
    <Screen narrow back title="Train with a friend">
      {over ? (
        <EmptyState icon={DoorClosed} title={WHY_OVER[over]} action={action}>
          <Button
            variant={action ? 'secondary' : 'primary'}
            label="Go to Today"
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      ) : (
        <>
          <LinkNote client={client} firstTry />
          <Waiting label="Joining the session" />
          {solo && <Button {...solo} />}
        </>
      )}
    </Screen>
  );
}
