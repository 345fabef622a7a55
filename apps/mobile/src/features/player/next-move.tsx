import type { Segment } from '@coach/core/cut/timeline';
import { nameOfNext, preparationFor } from '@coach/core/playback/captions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MoveStill } from '@/media/stills';
import { usePanelSize } from '@/playback/panel-size';
import { PanelText } from '@/playback/panel-text';
import { useMoment, type Playback } from '@/playback/use-playback';
import { plural } from '@/ui/format';
import { useLayout } from '@/ui/layout';
import { Inline } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { useColors } from '@/ui/theme';

/** A longer name is set smaller, so that two lines of it fit the row. */
const SHORT_NAME = 14;

const doseOf = ({ reps, durationSec }: Segment): string =>
  reps ? plural(reps, 'rep') : `${durationSec} sec`;

/** Names the next move. In a rest, when the readout does that, it says how to get ready for it. */
export function NextMove({ playback }: { playback: Playback }): ReactNode {
  const { line } = useColors();
  const { cramped } = useLayout();
  const { isShort } = usePanelSize();
  const moment = useMoment(playback);
  if (!moment) return null;

  const { segment, next } = moment;
  const isPreparing = segment.kind === 'rest' && next !== undefined;
  const text = isPreparing ? preparationFor(next.move) : nameOfNext(next);
  const isRoomy = !isShort && !cramped;
  const variant = isRoomy && !isPreparing && text.length <= SHORT_NAME ? 'cue' : 'heading';
  return (
    <Inline accessible gap={12} style={[isRoomy && styles.ruled, { borderColor: line }]}>
      {!isPreparing && (
        <PanelText variant={variant} color="muted">
          Next
        </PanelText>
      )}
      <PanelText variant={variant} grow>
        {text}
      </PanelText>
      {next && !cramped && (
        <PanelText variant="strong" color="muted">
          {doseOf(next)}
        </PanelText>
      )}
      {next && isRoomy && (
        <Stage size={44}>
          <MoveStill move={next.move} />
        </Stage>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ ruled: { minHeight: 60, borderTopWidth: 1, borderBottomWidth: 1 } });
