import { clamp } from '@coach/core/numbers';
import { captionsOf } from '@coach/core/playback/captions';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { formatCountdown, plural } from '@/ui/format';
import { Inline } from '@/ui/stack';
import { TYPE } from '@/ui/tokens';
import { usePanelSize } from './panel-size';
import { PanelText } from './panel-text';
import { useMoment, useWholeSeconds, type Playback } from './use-playback';

/** Widths at full size, from which the type shrinks to keep to one line. */
const NAME_WIDTH_PER_LETTER = 18.5;
const CUE_WIDTH_PER_LETTER = 12;
const SMALLEST = 0.7;

interface Props {
  playback: Playback;
  /** A smaller figure, for a panel that has more to show. */
  compact?: boolean;
}

/** The countdown or rep count, the move and a form cue. For a film, the time left and its title. */
export function Readout({ playback, compact }: Props): ReactNode {
  const { width, typeScale, timerShrink } = usePanelSize();
  const filmLeftSec = playback.durationSec - useWholeSeconds(playback);
  const moment = useMoment(playback);
  const { title, hint } = moment ? captionsOf(moment) : { title: playback.video.title, hint: '' };
  const isResting = moment?.segment.kind === 'rest';

  // A shrunken line is padded to its full height, so that the stage does not jump from one move to the next.
  function fitted(variant: 'move' | 'cue', fullWidth: number): { shrink: number; style: TextStyle } {
    const shrink = clamp(width / (fullWidth * typeScale), SMALLEST, 1);
    const lostHeight = (1 - shrink) * (TYPE[variant].lineHeight ?? 0) * typeScale;
    return { shrink, style: { paddingVertical: lostHeight / 2 } };
  }

  return (
    <View>
      <Inline accessible role="timer" gap={12} align="baseline">
        <PanelText
          variant={compact ? 'count' : 'timer'}
          shrink={compact ? 1 : timerShrink}
          color={isResting ? 'accent' : 'ink'}
        >
          {moment?.rep ?? formatCountdown(moment?.remainingSec ?? filmLeftSec)}
        </PanelText>
        {moment?.segment.reps !== undefined && (
          <PanelText variant={compact ? 'cue' : 'stat'} color="muted" style={styles.target}>
            of {plural(moment.segment.reps, 'rep')}
          </PanelText>
        )}
      </Inline>
      <PanelText
        variant="move"
        level={1}
        aria-live="polite"
        {...fitted('move', title.length * NAME_WIDTH_PER_LETTER)}
      >
        {title}
      </PanelText>
      {hint !== '' && (
        <PanelText
          variant="cue"
          color={isResting ? 'muted' : 'accent'}
          {...(compact ? { shrink: SMALLEST } : fitted('cue', hint.length * CUE_WIDTH_PER_LETTER))}
        >
          {hint}
        </PanelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ target: { flexShrink: 1 } });
