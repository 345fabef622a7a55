import type { LiveSession } from '@coach/core/live/session';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { useLayout } from '@/ui/layout';
import { Inline, Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { RADIUS } from '@/ui/tokens';
import type { ServerClock } from '../connection/server-clock';
import { Expiry } from './expiry';

export function InviteCard({ session, clock }: { session: LiveSession; clock: ServerClock }): ReactNode {
  const { inviteSharing } = useServices();
  const paper = useColors('stage');
  const { cramped, fontScale } = useLayout();
  const { code } = session;
  const link = inviteSharing.linkTo(code);

  async function copy(what: string, text: string): Promise<void> {
    showToast((await inviteSharing.copy(text)) ? `${what} copied` : `I couldn’t copy it. Send her ${text}`);
  }

  async function shareLink(): Promise<void> {
    if (!(await inviteSharing.share(`Train with me: ${link}`))) await copy('Link', link);
  }

  return (
    <Surface tone="deep" radius="panel" padding={20} gap={16}>
      <Inline wrap gap={8} justify="space-between">
        <Text variant="strong" level={2}>
          Invite code
        </Text>
        {!session.guestId && <Expiry expiresAt={session.expiresAt} clock={clock} />}
      </Inline>
      <Inline accessible role="img" aria-label={`Invite code ${[...code].join(' ')}`} gap={4}>
        {[...code].map((character, index) => (
          <Surface
            key={index}
            tone="fill"
            radius="field"
            padding={0}
            style={[styles.tile, index === code.length / 2 && styles.secondHalf]}
          >
            <Text variant={cramped ? 'stat' : 'move'} maxFontSizeMultiplier={1}>
              {character}
            </Text>
          </Surface>
        ))}
      </Inline>
      <Inline wrap gap={16} justify="center">
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qr}>
          <QRCode value={link} size={164} quietZone={18} color={paper.ink} backgroundColor={paper.card} />
        </View>
        <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale }}>
          <Text variant="strong">Or scan to join</Text>
          <Text variant="small" color="muted">
            You’ll both follow the same workout, in step, wherever you are.
          </Text>
        </Stack>
      </Inline>
      <Columns min={135}>
        <Button variant="secondary" icon={Share} label="Share link" onPress={() => void shareLink()} />
        <Button variant="secondary" icon={Copy} label="Copy code" onPress={() => void copy('Code', code)} />
      </Columns>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 62 },
  secondHalf: { marginLeft: 8 },
  qr: { overflow: 'hidden', borderRadius: RADIUS.field },
});
