import { isWorthKeeping } from '@coach/core/playback/outcome';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/account/use-account';
import { resumeRoute } from '@/playback/checkpoints';
import { UnfinishedWorkout } from '@/playback/unfinished-workout';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { useRoomClient } from '../connection/use-room-client';
import { LiveGate } from '../live-gate';
import { Lobby } from '../lobby/lobby';
import { LiveWorkout } from './live-workout';
import { OutsideRoom } from './outside-room';
import type { Seat } from './seat';
import { useGoSolo } from './use-go-solo';
import { useReadyCatalogue } from './use-ready-catalogue';

/** A live session from its lobby to her log. The address alone is enough to get back in after a reload. */
export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useRecordStore();
  const goSolo = useGoSolo();
  const [earlier, setEarlier] = useState(() => store.records().checkpoint);

  if (earlier?.liveSessionId === id && earlier.stopped) return <Redirect href={resumeRoute(earlier)} />;
  if (earlier && earlier.liveSessionId !== id && isWorthKeeping(earlier)) {
    return <UnfinishedWorkout checkpoint={earlier} onOpen={goSolo} onDiscard={() => setEarlier(null)} />;
  }
  return (
    <LiveGate>{(displayName) => <Session key={id} sessionId={id} displayName={displayName} />}</LiveGate>
  );
}

function Session({ sessionId, displayName }: { sessionId: string; displayName: string }): ReactNode {
  const { liveSessions } = useServices();
  const { withToken } = useAccount();
  const client = useRoomClient(sessionId);
  const admitted = useStore(client.state, ({ room, seat }) => room && seat);
  if (!admitted) return <OutsideRoom client={client} sessionId={sessionId} />;

  // If the server does not hear of it, the guest is offered "Continue solo" as for any host who has gone.
  const end = (): void =>
    void withToken((token) => liveSessions.end(token, sessionId)).catch(() => undefined);
  return <Seated seat={{ ...admitted, sessionId, client, end }} displayName={displayName} />;
}

function Seated({ seat, displayName }: { seat: Seat; displayName: string }): ReactNode {
  const { client, sessionId, role, video } = seat;
  const started = useStore(client.state, (state) => state.started);
  const over = useStore(client.state, (state) => state.over);
  const catalogue = useReadyCatalogue(video);
  useEffect(() => client.setStatus(catalogue ? 'active' : 'paused'), [client, catalogue]);

  if (started && catalogue && over !== 'replaced') return <LiveWorkout seat={seat} catalogue={catalogue} />;
  if (over)
    return (
      <OutsideRoom
        client={client}
        sessionId={sessionId}
        hostedVideoId={role === 'host' ? video.id : undefined}
      />
    );
  return <Lobby seat={seat} displayName={displayName} ready={catalogue !== undefined} />;
}
