import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/ui/back-button';
import { useLayout } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Text } from '@/ui/text';
import { RADIUS, TOUCH_TARGET } from '@/ui/tokens';

interface Props {
  step: number;
  steps: number;
  picture?: number;
  onBack?: () => void;
}

/** What the question, its answers and the button need. The coach gets the rest. */
const FORM_HEIGHT = 560;
const PICTURE = { min: 110, max: 280 };

export function StepHero({ step, steps, picture, onBack }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, height, size, fontScale } = useLayout();
  const isFocused = useIsFocused();
  const room = Math.min(height - insets.top - insets.bottom - FORM_HEIGHT * fontScale, PICTURE.max);

  const bar = (
    <Inline gap={16} style={[styles.bar, { marginTop: insets.top + 12, marginHorizontal: gutter }]}>
      {onBack && <BackButton onPress={onBack} />}
      <Stack grow>
        <ProgressBar label="Setting up" value={step} segments={steps} />
      </Stack>
      <Text variant="label" color="muted">
        Step {step} of {steps}
      </Text>
    </Inline>
  );

  if (picture === undefined || room < PICTURE.min) return bar;
  return (
    <Stage style={size === 'phone' ? styles.stage : styles.card}>
      {isFocused && <StatusBar style="dark" />}
      {bar}
      <Image source={picture} alt="" accessibilityLabel="" contentFit="contain" style={{ height: room }} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET },
  card: { marginTop: 12, borderRadius: RADIUS.panel },
  stage: { borderBottomLeftRadius: RADIUS.panel, borderBottomRightRadius: RADIUS.panel },
});
