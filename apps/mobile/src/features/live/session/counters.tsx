import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { usePanelSize } from '@/playback/panel-size';
import { PanelText } from '@/playback/panel-text';
import { useServices } from '@/services/services';
import { Inline } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { useColors } from '@/ui/theme';
import { RADIUS, type ColorName } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { RoomClient } from '../connection/room-client';

export function Counters({ client }: { client: RoomClient }): ReactNode {
  const count = useStore(client.state, (state) => state.count);
  const partner = useStore(client.state, ({ room }) => room?.partner);
  const { accent } = useColors();
  const { haptics } = useServices();

  function tap(): void {
    haptics.tick();
    client.tap();
  }

  return (
    <Inline gap={8} align="stretch">
      <Touchable
        aria-label={`Tap to count. You: ${count}`}
        onPress={tap}
        style={[styles.tile, { backgroundColor: accent }]}
      >
        <Count name="You" count={count} caption="Tap to count" color="onAccent" />
      </Touchable>
      {partner && (
        <Surface
          accessible
          role="group"
          aria-label={`${partner.displayName}: ${partner.count}`}
          tone="fill"
          style={styles.tile}
        >
          <Count name={partner.displayName} count={partner.count} caption="reps so far" color="ink" />
        </Surface>
      )}
    </Inline>
  );
}

interface CountProps {
  name: string;
  count: number;
  caption: string;
  color: ColorName;
}

function Count({ name, count, caption, color }: CountProps): ReactNode {
  const { isShort, landscape, typeScale } = usePanelSize();
  const tight = isShort || (landscape && typeScale === 1);
  return (
    <>
      <PanelText
        variant="strong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {name}
      </PanelText>
      <PanelText variant="count" color={color} shrink={tight || count > 999 ? 0.55 : 1}>
        {count}
      </PanelText>
      <PanelText variant="label" color={color} centered maxFontSizeMultiplier={1.5}>
        {caption}
      </PanelText>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', padding: 8, borderRadius: RADIUS.card },
  name: { maxWidth: '100%' },
});
