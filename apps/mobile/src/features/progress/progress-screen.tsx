import type { WorkoutLog } from '@coach/core/records/log';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToday } from '@/planning/use-today';
import { useRecords } from '@/store/use-records';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { HISTORY_ROW_HEIGHT, HistoryRow } from './history-row';
import { NoProgress } from './no-progress';
import { Overview } from './overview';
import { usePages } from './use-pages';
import { useSpan } from './use-span';

/** Roughly. Without it the list would first draw a screenful of rows that the charts then push out of view. */
const OVERVIEW_HEIGHT = { stacked: 550, sideBySide: 350 };

const idOf = (log: WorkoutLog): string => log.id;

export function ProgressScreen(): ReactNode {
  const logs = useRecords((records) => records.logs);
  const { size } = useLayout();
  const today = useToday();
  const span = useSpan(logs, today);
  const history = usePages(logs);
  const add = (
    <IconButton icon={Plus} label="Add an earlier workout" onPress={() => router.push('/log/new')} />
  );

  if (logs.length === 0) {
    return (
      <Screen title="Progress" label="Week by week" action={add}>
        <NoProgress />
      </Screen>
    );
  }
  return (
    <Screen title="Progress" label={span.title} action={add} scroll={false}>
      <List
        data={history.shown}
        onEndReached={history.showMore}
        onEndReachedThreshold={4}
        extraData={today}
        keyExtractor={idOf}
        estimatedItemSize={HISTORY_ROW_HEIGHT}
        estimatedHeaderSize={size === 'phone' ? OVERVIEW_HEIGHT.stacked : OVERVIEW_HEIGHT.sideBySide}
        recycleItems
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<Overview span={span} />}
        renderItem={({ item }) => <HistoryRow log={item} today={today} />}
      />
    </Screen>
  );
}
