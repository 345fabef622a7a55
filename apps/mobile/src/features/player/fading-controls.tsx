import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';

const SHOWN_MS = 4000;
const FADE_MS = 250;

/** Lies over a film and fades while she leaves it alone. A tap or the keyboard's focus brings it back. */
export function FadingControls({ canFade, children }: { canFade: boolean; children: ReactNode }): ReactNode {
  const [touches, wake] = useReducer((count: number) => count + 1, 0);
  const [isFaded, setIsFaded] = useState(false);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!canFade) return;
    const timer = setTimeout(() => setIsFaded(true), SHOWN_MS);
    return () => {
      clearTimeout(timer);
      setIsFaded(false);
    };
  }, [canFade, touches]);

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: isFaded ? 0 : 1, duration: FADE_MS, useNativeDriver }).start();
  }, [isFaded, opacity]);

  return (
    <>
      <Animated.View
        onTouchStart={wake}
        onFocus={wake}
        style={[StyleSheet.absoluteFill, styles.controls, { opacity }]}
      >
        {children}
      </Animated.View>
      {isFaded && (
        <Pressable role="button" aria-label="Show controls" onPress={wake} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
});
