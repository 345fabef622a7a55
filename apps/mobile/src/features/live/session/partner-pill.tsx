import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLayout } from '@/ui/layout';
import { Medallion } from '@/ui/medallion';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, TOUCH_TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RemoveGuestSheet } from '../remove-guest-sheet';
import type { Seat } from '../seat';

const STATUS = {
  active: { label: 'Active', color: 'brand' },
  paused: { label: 'Paused', color: 'muted' },
  disconnected: { label: 'Disconnected', color: 'danger' },
} as const;

/** The partner's name and status. For the host it is also the way to remove her. */
export function PartnerPill({ seat: { client, role, sessionId } }: { seat: Seat }): ReactNode {
  const partner = useStore(client.state, ({ room }) => room?.partner);
  const code = useStore(client.state, ({ room }) => room?.session.code);
  const inTouch = useStore(client.state, ({ link, over }) => link !== 'lost' && !over);
  const [removing, setRemoving] = useState(false);
  const colors = useColors();
  const { cramped, landscape, largeText } = useLayout();
  const pill = [
    styles.pill,
    cramped && styles.wordsOnly,
    largeText && styles.stacked,
    { backgroundColor: colors.card },
  ];
  if (!partner) return <Text variant="strong">Invite code {code}</Text>;

  const name = partner.displayName;
  const { label, color } = STATUS[inTouch ? partner.status : 'disconnected'];
  const content = (
    <>
      {!cramped && <Medallion of={name} tone="yoga" size={32} />}
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
        {name}
      </Text>
      {!largeText && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </>
  );

  return (
    <View role="status" aria-label={`${name}: ${label}`} style={[styles.frame, landscape && styles.inPanel]}>
      {role === 'host' ? (
        <Touchable
          accessibilityHint="Removes her from the session"
          onPress={() => setRemoving(true)}
          style={pill}
        >
          {content}
        </Touchable>
      ) : (
        <View style={pill}>{content}</View>
      )}
      {removing && (
        <RemoveGuestSheet sessionId={sessionId} guestName={name} onClose={() => setRemoving(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', maxWidth: '100%' },
  inPanel: { marginBottom: 8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingLeft: 6,
    paddingRight: 14,
    borderRadius: RADIUS.pill,
  },
  wordsOnly: { paddingLeft: 12, paddingRight: 12 },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: 2 },
  name: { flexShrink: 1, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
