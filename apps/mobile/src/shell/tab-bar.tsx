import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { useLayout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, WIDTH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { name: 'index', label: 'Today', icon: Sun },
  { name: 'plan', label: 'Plan', icon: CalendarDays },
  { name: 'library', label: 'Library', icon: LayoutGrid },
  { name: 'progress', label: 'Progress', icon: ChartLine },
  { name: 'settings', label: 'Settings', icon: Settings },
];

/** Five labels cannot grow further and still share a small phone's width; the platforms' own bars stop too. */
const MAX_LABEL_SCALE = 1.2;
const MAX_RAIL_SCALE = 1.8;

export function TabBar({
  rail,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { rail: boolean }): ReactNode {
  const colors = useColors();
  const { landscape, short } = useLayout();
  const isFlat = rail || (landscape && short);

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        rail ? styles.rail : styles.bar,
        { backgroundColor: colors.canvas, borderColor: colors.line, paddingBottom: insets.bottom },
        rail
          ? { paddingTop: Math.max(insets.top + 8, 32) }
          : { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {rail && (
        <Text variant="title" color="brand" style={styles.wordmark}>
          Coach
        </Text>
      )}
      <View role="tablist" aria-label="Sections" style={rail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const ink = selected ? 'brand' : 'muted';
          const highlight = { backgroundColor: selected ? colors.brandSoft : colors.canvas };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => open(name)}
              style={
                isFlat ? [styles.flatTab, rail ? styles.inRail : styles.inBar, highlight] : styles.barTab
              }
            >
              <View style={!isFlat && [styles.pill, highlight]}>
                <Icon glyph={icon} size={22} color={ink} />
              </View>
              <Text
                variant={rail ? 'strong' : 'caption'}
                color={ink}
                maxFontSizeMultiplier={rail ? MAX_RAIL_SCALE : MAX_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 17, paddingVertical: 4, borderRadius: RADIUS.pill },
  rail: { width: WIDTH.rail, paddingHorizontal: 16, borderRightWidth: 1 },
  wordmark: { marginLeft: 14, marginBottom: 24 },
  railTabs: { gap: 4 },
  flatTab: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  inRail: { gap: 12, padding: 14 },
  inBar: { flex: 1, justifyContent: 'center', gap: 6, margin: 4 },
});
