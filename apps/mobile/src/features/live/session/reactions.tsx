import { REACTIONS, type Reaction } from '@coach/core/live/messages';
import Biceps from 'lucide-react-native/icons/biceps-flexed';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { Icon, type Glyph } from '@/ui/icon';
import { Inline } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import type { RoomClient } from '../connection/room-client';
import { useHasLasted } from './use-has-lasted';

const LOOKS: Record<Reaction, { label: string; icon: Glyph }> = {
  clap: { label: 'High five', icon: Hand },
  strong: { label: 'Strong', icon: Biceps },
  love: { label: 'Love it', icon: Heart },
  phew: { label: 'Phew', icon: Wind },
};

const SHOWN_MS = 4000;

export function ReactionButtons({ client }: { client: RoomClient }): ReactNode {
  const { haptics } = useServices();
  const wouldArrive = useStore(
    client.state,
    ({ link, over, room }) =>
      link === 'open' && !over && (room?.partner?.status ?? 'disconnected') !== 'disconnected',
  );

  function send(emoji: Reaction): void {
    haptics.tick();
    client.react(emoji);
  }

  return (
    <Inline gap={12} align="flex-start" role="group" aria-label="Reactions">
      {REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          disabled={!wouldArrive}
          onPress={() => send(emoji)}
          style={[styles.button, !wouldArrive && styles.disabled]}
        >
          <Surface tone="fill" radius="pill" padding={12} style={styles.pad}>
            <Icon glyph={LOOKS[emoji].icon} size={24} />
          </Surface>
          <Text variant="label" centered maxFontSizeMultiplier={1.3}>
            {LOOKS[emoji].label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

/** The latest reaction, sent or received, for a few seconds. */
export function ReactionBubble({ client }: { client: RoomClient }): ReactNode {
  const reaction = useStore(client.state, (state) => state.reaction);
  const name = useStore(client.state, ({ room }) => room?.partner?.displayName);
  const hasFaded = useHasLasted(reaction, SHOWN_MS);

  return (
    <View aria-live="polite" style={styles.shrinks}>
      {reaction && !hasFaded && (
        <Surface radius="panel" padding={12} gap={8} style={styles.bubble}>
          <Icon glyph={LOOKS[reaction.emoji].icon} />
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.shrinks}>
            {reaction.isOwn ? 'You' : name}: {LOOKS[reaction.emoji].label}
          </Text>
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: 4, marginTop: 4 },
  disabled: { opacity: 0.4 },
  pad: { alignItems: 'center' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 220,
    borderWidth: 0,
    boxShadow: '0 4px 16px rgba(20,33,31,0.12)',
  },
  shrinks: { flexShrink: 1 },
});
