import type { Week } from '@coach/core/progress/weeks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';
import { weekName } from '../week-words';
import { Grid, ValueAxis, WeekAxis } from './axes';
import { Dots } from './dots';
import { PLOT_HEIGHT, plotOf } from './plot';
import { TrendLine } from './trend-line';
import { useWidth } from './use-width';

interface Props {
  title: string;
  aside: string;
  color: ColorName;
  weeks: Week[];
  /** One for each week. A week with none has no point. */
  values: (number | null)[];
  ticks: number[];
  inWords: (week: Week) => string;
  /** The value grows through the week, so this week stands apart: unfinished, it would look like a fall. */
  accumulates?: boolean;
}

export function WeekChart({
  title,
  aside,
  color,
  weeks,
  values,
  ticks,
  inWords,
  accumulates = false,
}: Props): ReactNode {
  const ink = useColors()[color];
  const [width, measured] = useWidth();
  const plot = plotOf(width, weeks.length, ticks);
  const now = weeks.length - 1;
  const points = values.flatMap((value, index) => (value === null ? [] : { index, value }));
  const joined = accumulates ? points.filter(({ index }) => index !== now) : points;
  const spoken = [title, ...weeks.map((week) => `${weekName(week, weeks)}: ${inWords(week)}`)].join('. ');

  return (
    <Surface gap={8}>
      <Inline wrap gap={8} justify="space-between">
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="label" color={color}>
          {aside}
        </Text>
      </Inline>
      <Inline accessible role="img" aria-label={spoken} align="flex-start" gap={8}>
        <ValueAxis plot={plot} ticks={ticks} />
        <Stack grow gap={8}>
          <View style={{ height: PLOT_HEIGHT }} {...measured}>
            <Grid plot={plot} ticks={ticks} />
            {width > 0 && joined.length > 1 && (
              <TrendLine plot={plot} points={joined} ink={ink} shaded={accumulates} />
            )}
            {width > 0 && <Dots plot={plot} points={points} now={now} ink={ink} stemmed={accumulates} />}
          </View>
          <WeekAxis plot={plot} weeks={weeks} />
        </Stack>
      </Inline>
    </Surface>
  );
}
