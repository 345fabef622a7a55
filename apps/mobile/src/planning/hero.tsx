import { isWorkout, type Video } from '@coach/core/catalogue/video';
import type { Swap } from '@coach/core/cut/timeline';
import { clamp } from '@coach/core/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVER_RATIO, VideoStill } from '@/media/stills';
import { CategoryBadge } from '@/ui/badge';
import { factsLine } from '@/ui/format';
import { useLayout } from '@/ui/layout';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  /** The small line at the top of the stage. */
  label: string;
  title: string;
  /** Joined into the line under the title. */
  facts: (string | undefined)[];
  video?: Video;
  swaps?: Swap[];
  /** Stands on the stage when there is no video. */
  picture?: ReactNode;
  /** What pressing the stage does. */
  link?: { label: string; onPress: () => void };
  /** Beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The coach gives way on a short window, so that Start stays in view. */
const STILL_HEIGHT = { least: 110, phone: 240, tablet: 280, laptop: 340 };
const OTHER_HEIGHT = 450;

/** A day at its largest: the coach on her stage, over what matters now. */
export function Hero({
  label,
  title,
  facts,
  video,
  swaps,
  picture,
  link,
  action,
  children,
}: Props): ReactNode {
  const { size, height, fontScale, cramped } = useLayout();
  const stillHeight = clamp(height - OTHER_HEIGHT, STILL_HEIGHT.least, STILL_HEIGHT[size]);
  // A title that would need three lines beside the action goes above it.
  const titleWidth = Math.max(160, 8 * title.length);
  const isFilm = video !== undefined && !isWorkout(video);
  return (
    <View style={styles.hero}>
      <Stage>
        <Inline wrap gap={8} justify="space-between" style={styles.labels}>
          <Text variant="label">{label}</Text>
          {video && <CategoryBadge category={video.category} />}
        </Inline>
        <View style={[!cramped && styles.raised, !isFilm && styles.coach, { height: stillHeight }]}>
          {picture ?? <VideoStill video={video} swaps={swaps} />}
        </View>
        {link && <Touchable role="link" aria-label={link.label} onPress={link.onPress} style={styles.link} />}
      </Stage>
      <Surface tone="deep" radius="none" gap={12}>
        <Inline wrap gap={12}>
          <Stack style={[styles.titles, { flexBasis: titleWidth * fontScale }]}>
            <Text variant="title" level={2}>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {factsLine(facts)}
            </Text>
          </Stack>
          {action !== undefined && <View style={styles.action}>{action}</View>}
        </Inline>
        {children}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: RADIUS.panel },
  labels: { zIndex: 1, paddingHorizontal: 16, paddingTop: 16, pointerEvents: 'none' },
  // A still has room to spare above the coach, which the labels share.
  raised: { marginTop: -28 },
  coach: { alignSelf: 'center', maxWidth: '100%', aspectRatio: COVER_RATIO },
  link: { position: 'absolute', inset: 4, borderRadius: RADIUS.panel },
  titles: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1 },
});
