import type { FinalClose } from '@coach/core/live/socket';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import type { RoomClient } from '../connection/room-client';
import { LinkNote } from '../link-note';
import { Waiting } from '../waiting';
import { useGoSolo } from './use-go-solo';

export const WHY_OVER: Record<FinalClose, string> = {
  ended: 'This session has ended',
  expired: 'The invite has expired',
  removed: 'The host closed your place in this session',
  replaced: 'You opened this session somewhere else',
  signed_out: 'You were signed out',
};

interface Props {
  client: RoomClient;
  sessionId: string;
  /** Given to a host, who may want to invite again. */
  hostedVideoId?: string;
}

/** Before she is let in, or once she no longer can be. */
export function OutsideRoom({ client, sessionId, hostedVideoId: videoId }: Props): ReactNode {
  const over = useStore(client.state, (state) => state.over);
  const checkpoint = useRecords((records) => records.checkpoint);
  const goSolo = useGoSolo();
  const solo = checkpoint?.liveSessionId === sessionId && over !== 'replaced' && (
    <Button label="Continue solo" onPress={() => goSolo(checkpoint)} />
  );

  return (
    <Screen narrow back title="Train with a friend">
      {over ? (
        <EmptyState icon={DoorClosed} title={WHY_OVER[over]}>
          {solo}
          {over !== 'replaced' && videoId !== undefined && (
            <Button
              label="Make a new invite"
              onPress={() => router.replace({ pathname: '/live/host/[videoId]', params: { videoId } })}
            />
          )}
          <Button variant="secondary" label="Go to Today" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <>
          <LinkNote client={client} firstTry />
          <Waiting label="Joining the session" />
          {solo}
        </>
      )}
    </Screen>
  );
}
