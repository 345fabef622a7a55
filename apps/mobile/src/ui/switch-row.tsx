import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './row';
import { useColors } from './theme';
import { RADIUS } from './tokens';

interface Props extends Omit<RowProps, 'value' | 'onPress'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch: the platform's own is under 44 points high, and would be a control inside a control. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactNode {
  const colors = useColors();
  const picture = (
    <View style={[styles.track, on && styles.on, { backgroundColor: on ? colors.brand : colors.outline }]}>
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} value={picture} {...row} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
