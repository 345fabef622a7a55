import { LIVE_TIMING } from '@coach/core/live/timing';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCountdown } from '@/ui/format';
import { Note } from '@/ui/note';
import { FitNotes } from '../fit-notes';
import { LinkNote } from '../link-note';
import type { Seat } from '../seat';
import { useHasLasted } from './use-has-lasted';
import { WHY_OVER } from './why-over';

/** Long enough to finish a move and reach the phone. */
const NOTICE_MS = 30_000;

interface Props {
  seat: Seat;
  /** Without a position, she carries on from where she is. */
  onSolo: (positionSec?: number) => void;
}

/** Trouble with the session. Her video plays on through all of it. */
export function SessionNotes({ seat, onSolo }: Props): ReactNode {
  // A guest who joins after the start never saw the lobby.
  const hasJustBegun = !useHasLasted(seat.video, NOTICE_MS);
  const offer = useSoloOffer(seat);
  return (
    <>
      {hasJustBegun && <FitNotes video={seat.video} />}
      <LinkNote client={seat.client} />
      {offer && (
        <Note icon={Unplug} action={{ label: 'Continue solo', onPress: () => onSolo(offer.fromSec) }}>
          {offer.why}
        </Note>
      )}
    </>
  );
}

function useSoloOffer({ client, role }: Seat): { why: string; fromSec?: number } | undefined {
  const over = useStore(client.state, (state) => state.over);
  const setBack = useStore(client.state, ({ room }) => room?.setBack);
  const isApart = useStore(
    client.state,
    ({ link, room }) => link !== 'open' || room?.partner?.status === 'disconnected',
  );
  const isLongApart = useHasLasted(isApart, LIVE_TIMING.continueSoloMs) && isApart;
  const isOldNews = useHasLasted(setBack, NOTICE_MS);

  if (over) return { why: WHY_OVER[over] };
  if (role === 'host') return undefined;
  if (isLongApart) return { why: 'Your host is still away' };
  if (!setBack || isOldNews) return undefined;
  const reached = formatCountdown(setBack.fromSec);
  return { why: `You’re back with your host. By yourself you had reached ${reached}.`, ...setBack };
}
