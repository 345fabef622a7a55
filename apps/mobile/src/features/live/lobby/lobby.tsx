import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/account/use-account';
import { VideoRow } from '@/media/video-row';
import { useKeepAwake } from '@/playback/use-keep-awake';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useHardwareBack } from '@/ui/hardware-back';
import { IconButton } from '@/ui/icon-button';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';
import type { RoomClient } from '../connection/room-client';
import { useEndSession } from '../connection/use-end-session';
import { FitNotes } from '../fit-notes';
import { LinkNote } from '../link-note';
import { RemoveGuestSheet } from '../remove-guest-sheet';
import type { Seat } from '../seat';
import { Waiting } from '../waiting';
import { InviteCard } from './invite-card';
import { InvitePartners } from './invite-partners';
import { MovesDownload } from './moves-download';
import { People } from './people';

interface Props {
  seat: Seat;
  /** Whether this phone could play the workout now. */
  ready: boolean;
}

/** Where the host shares her invite, and where the guest waits for the start. */
export function Lobby({ seat: { client, sessionId, role, video }, ready }: Props): ReactNode {
  const { forgetLobby } = useAccount();
  const endSession = useEndSession(sessionId);
  const session = useStore(client.state, ({ room }) => room?.session);
  const partner = useStore(client.state, ({ room }) => room?.partner ?? null);
  const [sheet, setSheet] = useState<'cancel' | 'remove'>();
  const hosting = role === 'host';
  const closeSheet = (): void => setSheet(undefined);

  function leave(): void {
    if (hosting) endSession();
    forgetLobby(sessionId);
    closeSheet();
    router.dismissTo('/');
  }

  const back = hosting ? () => setSheet('cancel') : leave;
  useHardwareBack(back);
  useKeepAwake();
  useEffect(() => client.setStatus(ready ? 'active' : 'paused'), [client, ready]);

  const removeButton = hosting && partner && (
    <IconButton
      variant="bare"
      icon={UserMinus}
      label={`Remove ${partner.displayName}`}
      onPress={() => setSheet('remove')}
    />
  );

  return (
    <Screen
      narrow
      title="Train with a friend"
      back={back}
      footer={hosting ? <StartButton client={client} ready={ready} /> : undefined}
    >
      <LinkNote client={client} />
      <VideoRow video={video} />
      <FitNotes video={video} />
      {!ready && <MovesDownload />}
      {hosting && session && <InviteCard session={session} clock={client.clock} />}
      <People role={role} partner={partner} action={removeButton} />
      {hosting && !partner && <InvitePartners sessionId={sessionId} />}
      {!hosting && <GuestsWait client={client} ready={ready} />}
      {sheet === 'remove' && partner && (
        <RemoveGuestSheet sessionId={sessionId} guestName={partner.displayName} onClose={closeSheet} />
      )}
      {sheet === 'cancel' && (
        <ConfirmSheet
          danger
          title="Cancel this session?"
          message="Your code and link will stop working."
          confirmLabel="Cancel session"
          cancelLabel="Keep it open"
          onConfirm={leave}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function GuestsWait({ client, ready }: { client: RoomClient; ready: boolean }): ReactNode {
  const started = useStore(client.state, (state) => state.started);
  const host = useStore(client.state, ({ room }) => room?.partner?.displayName);
  if (started)
    return <Note icon={Play}>{host} has started. You’ll join her as soon as the moves are here.</Note>;
  return ready && <Waiting label={`Waiting for ${host} to start`} />;
}

function StartButton({ client, ready }: { client: RoomClient; ready: boolean }): ReactNode {
  const reason = useStore(client.state, ({ room, link }) => {
    if (!room?.partner) return 'Waiting for your friend to join';
    if (link !== 'open') return 'Waiting for the connection';
    return ready ? undefined : 'Getting the moves ready';
  });
  return (
    <Button
      icon={Play}
      iconFilled
      label="Start together"
      disabled={reason !== undefined}
      reason={reason}
      onPress={() => client.command('play', 0)}
    />
  );
}
