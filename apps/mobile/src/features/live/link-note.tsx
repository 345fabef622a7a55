import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorNote, Note } from '@/ui/note';
import type { RoomClient } from './connection/room-client';

interface Props {
  client: RoomClient;
  /** She has not been connected yet, so there is nothing to reconnect. */
  firstTry?: boolean;
}

/** Nothing while she is connected, or once there is nothing to connect to. */
export function LinkNote({ client, firstTry }: Props): ReactNode {
  const link = useStore(client.state, (state) => state.link);
  const over = useStore(client.state, (state) => state.over);
  if (link === 'open' || over) return null;
  if (link === 'connecting') return !firstTry && <Note icon={RefreshCw}>Reconnecting</Note>;
  return <ErrorNote message="Connection lost" action={{ label: 'Retry', onPress: () => client.wake() }} />;
}
