import { isWorthKeeping } from '@coach/core/playback/outcome';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/account/use-account';
import { resumeRoute } from '@/playback/checkpoints';
import { UnfinishedWorkout } from '@/playback/unfinished-workout';
import { useRecordStore } from '@/store/use-records';
import { useRoomClient } from '../connection/use-room-client';
import { Lobby } from '../lobby/lobby';
import type { Seat } from '../seat';
import { LiveWorkout } from './live-workout';
import { OutsideRoom } from './outside-room';
import { useGoSolo } from './use-go-solo';
import { useReadyCatalogue } from './use-ready-catalogue';

/** A live session from its lobby to her log. The address alone is enough to get back in after a reload. */
export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useRecordStore();
  const goSolo = useGoSolo();
  const [earlier, setEarlier] = useState(() => store.records().checkpoint);
  const [visit, enterAgain] = useReducer((count: number) => count + 1, 0);

  if (earlier?.liveSessionId === id && earlier.stopped) return <Redirect href={resumeRoute(earlier)} />;
  if (earlier && earlier.liveSessionId !== id && isWorthKeeping(earlier)) {
    return <UnfinishedWorkout checkpoint={earlier} onOpen={goSolo} onDiscard={() => setEarlier(null)} />;
  }
  return <Visit key={`${id} ${visit}`} sessionId={id} onEnterAgain={enterAgain} />;
}

function Visit({ sessionId, onEnterAgain }: { sessionId: string; onEnterAgain: () => void }): ReactNode {
  const client = useRoomClient(sessionId);
  const admitted = useStore(client.state, ({ room, seat }) => room && seat);
  const outside = <OutsideRoom client={client} sessionId={sessionId} onEnterAgain={onEnterAgain} />;
  return admitted ? <Seated seat={{ ...admitted, sessionId, client }} outside={outside} /> : outside;
}

function Seated({ seat, outside }: { seat: Seat; outside: ReactNode }): ReactNode {
  const { client, sessionId, video } = seat;
  const { forgetLobby } = useAccount();
  const started = useStore(client.state, (state) => state.started);
  const over = useStore(client.state, (state) => state.over);
  const catalogue = useReadyCatalogue(video);

  // Her workout outlives the session, but does not begin after it.
  const [isUnderWay, setIsUnderWay] = useState(false);
  if (!isUnderWay && started && catalogue && !over) setIsUnderWay(true);

  useEffect(() => {
    if (isUnderWay || (over && over !== 'replaced')) forgetLobby(sessionId);
  }, [isUnderWay, over, forgetLobby, sessionId]);

  if (isUnderWay && catalogue && over !== 'replaced')
    return <LiveWorkout seat={seat} catalogue={catalogue} />;
  return over ? outside : <Lobby seat={seat} ready={catalogue !== undefined} />;
}
