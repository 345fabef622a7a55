import type { Move } from '@coach/core/catalogue/move';
import { inSentence } from '@coach/core/catalogue/words';
import type { Passage } from '@coach/core/cut/outline';
import type { Segment } from '@coach/core/cut/timeline';
import { preparationFor } from '@coach/core/playback/captions';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { MoveStill } from '@/media/stills';
import { factsLine, plural } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { useLayout } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Text } from '@/ui/text';

function Remark({ move, swap }: Segment): ReactNode {
  if (!swap) {
    return (
      <Text variant="small" color="muted">
        {preparationFor(move)}
      </Text>
    );
  }
  return (
    <Inline gap={4}>
      <Icon glyph={Repeat} size={14} color="brand" />
      <Text variant="small" color="brand" grow>
        In place of {inSentence(swap.from.name)}
      </Text>
    </Inline>
  );
}

function MoveRow({ segment, onPress }: { segment: Segment; onPress: () => void }): ReactNode {
  const { cramped } = useLayout();
  const { move, reps, durationSec, side } = segment;
  const dose = (
    <>
      <Text variant="label" color="muted">
        {reps ? plural(reps, 'rep') : `${durationSec} sec`}
      </Text>
      {(side !== undefined || (reps !== undefined && move.sides === 'alternating')) && (
        <Text variant="axis" color="muted">
          each side
        </Text>
      )}
    </>
  );
  return (
    <Row
      title={move.name}
      detail={
        <>
          <Remark {...segment} />
          {cramped && (
            <Inline wrap gap={4}>
              {dose}
            </Inline>
          )}
        </>
      }
      value={cramped ? undefined : <Stack align="flex-end">{dose}</Stack>}
      leading={
        <Stage size={56}>
          <MoveStill move={move} />
        </Stage>
      }
      onPress={onPress}
    />
  );
}

export function MoveList({
  passages,
  onShow,
}: {
  passages: Passage[];
  onShow: (move: Move) => void;
}): ReactNode {
  return passages.map(({ title, rounds, moves }) => (
    <Section
      key={title}
      title={title}
      aside={factsLine([plural(moves.length, 'move'), rounds > 1 ? plural(rounds, 'round') : undefined])}
    >
      <Stack>
        {moves.map((segment) => (
          <MoveRow key={segment.slot} segment={segment} onPress={() => onShow(segment.move)} />
        ))}
      </Stack>
    </Section>
  ));
}
