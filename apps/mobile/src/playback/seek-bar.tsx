import { clamp, sumOf } from '@coach/core/numbers';
import { chapterLengths } from '@coach/core/playback/chapters';
import { useMemo, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { formatCountdown } from '@/ui/format';
import { ProgressBar } from '@/ui/progress-bar';
import { useColors } from '@/ui/theme';
import { TOUCH_TARGET } from '@/ui/tokens';
import { useWholeSeconds, type Playback } from './use-playback';

interface Props {
  playback: Playback;
  onSeek?: (positionSec: number) => void;
}

/** For a screen reader or a keyboard. Left and Right go by whole moves, from anywhere on the screen. */
const STEP_SEC = 30;
const KEY_STEPS: Partial<Record<string, number>> = { ArrowUp: STEP_SEC, ArrowDown: -STEP_SEC };

/** The whole workout, a piece for each round. A tap or a drag seeks when she lets go. */
export function SeekBar({ playback, onSeek }: Props): ReactNode {
  const { timeline, durationSec } = playback;
  const chapters = useMemo(
    () => (timeline ? chapterLengths(timeline) : [durationSec]),
    [timeline, durationSec],
  );
  const positionSec = useWholeSeconds(playback);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const frame = useRef({ left: 0, width: 1 });
  const shownSec = draggedSec ?? positionSec;

  function secondsAt({ nativeEvent }: GestureResponderEvent): number {
    const share = (nativeEvent.pageX - frame.current.left) / frame.current.width;
    return Math.round(clamp(share, 0, 1) * durationSec);
  }

  function onKeyDown({ key }: KeyboardEvent): void {
    const stepSec = KEY_STEPS[key];
    if (stepSec) onSeek?.(positionSec + stepSec);
  }

  const slider: ViewProps | undefined = onSeek && {
    role: 'slider',
    tabIndex: 0,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onSeek(positionSec + STEP_SEC * (nativeEvent.actionName === 'increment' ? 1 : -1)),
    onLayout: ({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setDraggedSec(secondsAt(event));
    },
    onResponderMove: (event) => setDraggedSec(secondsAt(event)),
    onResponderTerminate: () => setDraggedSec(null),
    onResponderRelease(event) {
      setDraggedSec(null);
      onSeek(secondsAt(event));
    },
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Workout progress"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={`${formatCountdown(positionSec)} of ${formatCountdown(durationSec)}`}
      style={[styles.target, { outlineColor: useColors().brand }]}
      {...{ ...slider, onKeyDown }}
    >
      <View style={styles.chapters}>
        {chapters.map((lengthSec, index) => (
          <View key={index} style={{ flex: lengthSec }}>
            <ProgressBar value={(shownSec - sumOf(chapters.slice(0, index), (sec) => sec)) / lengthSec} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  // Touches must land on the bar itself, since their place is measured within whatever they land on.
  chapters: { flexDirection: 'row', gap: 3, pointerEvents: 'none' },
});
