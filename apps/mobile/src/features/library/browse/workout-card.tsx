import type { Video } from '@coach/core/catalogue/video';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COVER_RATIO, VideoStill } from '@/media/stills';
import { CATEGORY_LOOK } from '@/ui/category';
import { factsLine, formatMinutes } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { LEVEL_LABEL } from '@/ui/labels';
import { useLayout } from '@/ui/layout';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { openVideo } from '../open-video';

/** The category, two lines of title and the facts: cards side by side are equally tall. */
const WORDS_HEIGHT = 84;

interface Props {
  video: Video;
  lengthSec: number;
  /** With the still beside the words, for a list of one column. */
  sideways: boolean;
}

export const WorkoutCard = memo(function WorkoutCard({ video, lengthSec, sideways }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  const { label, icon, tint, ink } = CATEGORY_LOOK[video.category];
  const facts = [formatMinutes(lengthSec), LEVEL_LABEL[video.level]];
  return (
    <Touchable
      role="link"
      aria-label={[video.title, label, ...facts].join(', ')}
      onPress={() => openVideo(video)}
      style={[styles.card, sideways && styles.sideways, { backgroundColor: colors[tint] }]}
    >
      <Stage style={sideways ? styles.stillBeside : styles.stillAbove}>
        {sideways ? <VideoStill video={video} fit="contain" /> : <VideoStill video={video} />}
      </Stage>
      <Stack
        gap={2}
        grow={sideways}
        justify="center"
        style={[styles.words, !sideways && { minHeight: WORDS_HEIGHT * fontScale }]}
      >
        <Inline gap={4}>
          <Icon glyph={icon} size={14} color={ink} />
          <Text variant="caption" color={ink}>
            {label}
          </Text>
        </Inline>
        <Text variant="strong">{video.title}</Text>
        <Text variant="small" color={ink}>
          {factsLine(facts)}
        </Text>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  sideways: { flexDirection: 'row' },
  stillAbove: { aspectRatio: COVER_RATIO },
  stillBeside: { width: 88 },
  words: { margin: 12 },
});
