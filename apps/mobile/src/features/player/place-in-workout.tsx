import { nameOfNext, placeOf, roundOf } from '@coach/core/playback/captions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanelSize } from '@/playback/panel-size';
import { PanelText } from '@/playback/panel-text';
import { useMoment, useWholeSeconds, type Playback } from '@/playback/use-playback';
import { formatCountdown } from '@/ui/format';
import { Inline } from '@/ui/stack';

/** Any larger, and these lines would take the coach's room. */
const MOST_GROWTH = 1.5;

/** The move, the round and the time left. In landscape it also names the next move, which has no row there. */
export function PlaceInWorkout({ playback }: { playback: Playback }): ReactNode {
  const { landscape } = usePanelSize();
  const leftSec = playback.durationSec - useWholeSeconds(playback);
  const moment = useMoment(playback);
  if (!moment) return null;

  return (
    <Inline gap={12} style={styles.row}>
      <View style={styles.place}>
        <PanelText variant="strong" centered={!landscape} maxFontSizeMultiplier={MOST_GROWTH}>
          {placeOf(moment)}
        </PanelText>
        <PanelText
          variant="small"
          color="muted"
          centered={!landscape}
          maxFontSizeMultiplier={MOST_GROWTH}
          style={styles.ticking}
        >
          {roundOf(moment.segment)} · {formatCountdown(leftSec)} left
        </PanelText>
      </View>
      {landscape && moment.segment.kind === 'move' && (
        <PanelText variant="heading" grow style={styles.next}>
          Next: {nameOfNext(moment.next)}
        </PanelText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  place: { flexShrink: 1 },
  ticking: { fontVariant: ['tabular-nums'] },
  next: { minWidth: '40%', textAlign: 'right' },
});
