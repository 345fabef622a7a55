import type { Move } from '@coach/core/catalogue/move';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MovePreview } from '@/media/move-preview';
import { useLayout } from '@/ui/layout';
import { Note } from '@/ui/note';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Text } from '@/ui/text';

/** Leaves room to read the first steps while she watches. */
const SHARE_OF_WINDOW = 0.38;

/** The coach doing a move, and how to do it step by step. */
export function MoveGuide({ move }: { move: Move }): ReactNode {
  const { height } = useLayout();
  return (
    <Stack gap={16}>
      <Stage video radius="card">
        <View style={[styles.preview, { maxWidth: SHARE_OF_WINDOW * height }]}>
          <MovePreview move={move} />
        </View>
      </Stage>
      <Stack gap={8} role="list">
        {move.instructions.map((instruction, index) => (
          <Inline key={instruction} gap={12} align="flex-start" role="listitem">
            <Text variant="strong" color="brand" style={styles.number}>
              {index + 1}
            </Text>
            <Text grow>{instruction}</Text>
          </Inline>
        ))}
      </Stack>
      <Note icon={MessageCircle}>{`${move.cues.join('. ')}.`}</Note>
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: '100%' },
  number: { fontVariant: ['tabular-nums'] },
});
