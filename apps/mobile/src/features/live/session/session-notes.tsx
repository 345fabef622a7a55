import { LIVE_TIMING } from '@coach/core/live/timing';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Note } from '@/ui/note';
import { LinkNote } from '../link-note';
import { WHY_OVER } from './outside-room';
import type { Seat } from './seat';

/** Trouble with the session. Her video plays on through all of it. */
export function SessionNotes({
  seat: { client, role },
  onSolo,
}: {
  seat: Seat;
  onSolo: () => void;
}): ReactNode {
  const over = useStore(client.state, (state) => state.over);
  const withoutHost = useStore(
    client.state,
    ({ link, room }) => role === 'guest' && (link !== 'open' || room?.partner?.status === 'disconnected'),
  );
  const offerSolo = (why: string): ReactNode => (
    <Note icon={Unplug} action={{ label: 'Continue solo', onPress: onSolo }}>
      {why}
    </Note>
  );

  if (over) return offerSolo(WHY_OVER[over]);
  return (
    <>
      <LinkNote client={client} />
      {withoutHost && <After ms={LIVE_TIMING.continueSoloMs}>{offerSolo('Your host is still away')}</After>}
    </>
  );
}

function After({ ms, children }: { ms: number; children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return due && children;
}
