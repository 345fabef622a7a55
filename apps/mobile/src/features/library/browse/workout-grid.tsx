import type { Video } from '@coach/core/catalogue/video';
import type { LengthOf } from '@coach/core/library/lengths';
import { clamp } from '@coach/core/numbers';
import type { LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLayout } from '@/ui/layout';
import { List } from '@/ui/list';
import { WIDTH } from '@/ui/tokens';
import { WorkoutCard } from './workout-card';

const MOST_COLUMNS = { phone: 2, tablet: 3, laptop: 4 };
/** Narrower than this, a card's length and level would not share a line. */
const NARROWEST_COLUMN = 160;
const HALF_GAP = 6;

const idOf = (video: Video): string => video.id;

function useColumns(): number {
  const { size, width, gutter, fontScale } = useLayout();
  const room = Math.min(width - 2 * gutter - (size === 'laptop' ? WIDTH.rail : 0), WIDTH.content);
  return clamp(Math.floor(room / (NARROWEST_COLUMN * fontScale)), 1, MOST_COLUMNS[size]);
}

interface Props {
  videos: Video[];
  lengthOf: LengthOf;
  /** Scrolls away with the cards. */
  header: ReactElement;
  empty: ReactElement;
  ref: Ref<LegendListRef>;
}

export function WorkoutGrid({ videos, lengthOf, header, empty, ref }: Props): ReactNode {
  const columns = useColumns();
  return (
    <View style={styles.list}>
      <List
        ref={ref}
        key={columns}
        data={videos}
        extraData={lengthOf}
        numColumns={columns}
        keyExtractor={idOf}
        estimatedItemSize={columns === 1 ? 110 : 260}
        recycleItems
        maintainVisibleContentPosition={false}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<View style={styles.cell}>{header}</View>}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <WorkoutCard video={item} lengthSec={lengthOf(item)} sideways={columns === 1} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -HALF_GAP, marginTop: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
