import { minuteTicks } from '@coach/core/progress/axes';
import { EFFORT } from '@coach/core/records/log';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Segmented } from '@/ui/segmented';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { WeekChart } from './chart/week-chart';
import { FiguresSheet } from './figures-sheet';
import { TotalTiles } from './total-tiles';
import type { Span } from './use-span';
import { effortInWords, minutesInWords } from './week-words';

const EFFORT_TICKS = [EFFORT.min, 5, EFFORT.max];

/** Everything on Progress that stands above her history. */
export function Overview({ span }: { span: Span }): ReactNode {
  const [showsFigures, setShowsFigures] = useState(false);
  const { weeks } = span;
  const minutes = weeks.map((week) => week.minutes);
  const efforts = weeks.map((week) => week.effort);
  const effortNow = efforts.at(-1);
  return (
    <Stack gap={12}>
      <TotalTiles />
      {span.options.length > 1 && (
        <Segmented label="Charts cover" options={span.options} value={span.length} onChange={span.choose} />
      )}
      <Columns min={260} gap={12}>
        <WeekChart
          title="Minutes per week"
          aside={`${minutes.at(-1)} so far`}
          color="brand"
          weeks={weeks}
          values={minutes}
          ticks={minuteTicks(Math.max(...minutes))}
          inWords={minutesInWords}
          accumulates
        />
        <WeekChart
          title="Average effort"
          aside={effortNow ? `${effortNow} of ${EFFORT.max}` : 'None this week'}
          color="stretchingInk"
          weeks={weeks}
          values={efforts}
          ticks={EFFORT_TICKS}
          inWords={effortInWords}
        />
      </Columns>
      <Inline wrap justify="space-between">
        <Text variant="heading" level={2}>
          History
        </Text>
        <Button variant="quiet" icon={Table} label="Week by week" onPress={() => setShowsFigures(true)} />
      </Inline>
      {showsFigures && <FiguresSheet span={span} onClose={() => setShowsFigures(false)} />}
    </Stack>
  );
}
