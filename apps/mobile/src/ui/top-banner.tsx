import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDTH } from './tokens';

const MARGIN = 12;

/** Floats a Note over whichever screen she is on. */
export function TopBanner({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.banner, { top: top + 8 }]}>{children}</View>;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.column + 2 * MARGIN,
    paddingHorizontal: MARGIN,
  },
});
