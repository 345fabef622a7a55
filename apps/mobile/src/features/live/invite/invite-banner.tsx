import { router, useIsFocused } from 'expo-router';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import type { Glyph } from '@/ui/icon';
import { Medallion } from '@/ui/medallion';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { TopBanner } from '@/ui/top-banner';
import { useInvites } from './use-invites';
import { useOpenLobby } from './use-open-lobby';

/** Floats over the tabs only, so it never interrupts a workout. */
export function InviteBanner(): ReactNode {
  return (
    <TopBanner>
      <OpenInvite />
    </TopBanner>
  );
}

/** An invite from a recent partner, or else the way back to her own lobby. */
export function OpenInvite(): ReactNode {
  const { forgetLobby } = useAccount();
  const { invites, decline } = useInvites();
  const lobby = useOpenLobby();
  const [invite] = invites;
  if (!useIsFocused()) return null;

  if (invite) {
    return (
      <Invitation
        from={invite.hostName}
        title={`${invite.hostName} invited you to train`}
        detail={invite.videoTitle}
        href={`/join/${invite.code}`}
        onDecline={() => decline(invite)}
      />
    );
  }
  if (!lobby) return null;
  return (
    <Invitation
      from={Users}
      title="Your live session is still open"
      detail={lobby.video.title}
      href={`/live/session/${lobby.session.id}`}
      onDecline={() => forgetLobby(lobby.session.id)}
    />
  );
}

interface Props {
  from: string | Glyph;
  title: string;
  detail: string;
  href: string;
  onDecline: () => void;
}

function Invitation({ from, title, detail, href, onDecline }: Props): ReactNode {
  return (
    <Surface role="alert" tone="deep" radius="panel" gap={8}>
      <Row leading={<Medallion of={from} tone="yoga" />} title={title} detail={detail} />
      <Columns min={110}>
        <Stack grow justify="center">
          <Button variant="quiet" label="Not now" onPress={onDecline} />
        </Stack>
        <Button label="Join" onPress={() => router.push(href)} />
      </Columns>
    </Surface>
  );
}
