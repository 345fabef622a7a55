import { router, useIsFocused } from 'expo-router';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import type { Glyph } from '@/ui/icon';
import { Medallion } from '@/ui/medallion';
import { Row } from '@/ui/row';
import { Surface } from '@/ui/surface';
import { TopBanner } from '@/ui/top-banner';
import { useInvites } from './use-invites';
import { useOpenLobby } from './use-open-lobby';

/** An invite from a recent partner, or the way back to her own lobby. It never shows over a workout. */
export function InviteBanner(): ReactNode {
  const { forgetLobby } = useAccount();
  const { invites, decline } = useInvites();
  const lobby = useOpenLobby();
  const [invite] = invites;
  if (!useIsFocused()) return null;

  if (invite) {
    return (
      <Banner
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
    <Banner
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

function Banner({ from, title, detail, href, onDecline }: Props): ReactNode {
  return (
    <TopBanner>
      <Surface role="alert" tone="deep" radius="panel" gap={8}>
        <Row leading={<Medallion of={from} tone="yoga" />} title={title} detail={detail} />
        <Columns min={110}>
          <Button variant="quiet" label="Not now" onPress={onDecline} />
          <Button label="Join" onPress={() => router.push(href)} />
        </Columns>
      </Surface>
    </TopBanner>
  );
}
