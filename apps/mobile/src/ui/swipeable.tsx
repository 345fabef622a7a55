import type { ReactNode } from 'react';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useMotionLibraries } from './motion';

/** A swipe is only ever a short cut: what it does needs a button too. */
export function Swipeable(props: SwipeableProps): ReactNode {
  const motion = useMotionLibraries();
  return motion ? <motion.Swipeable {...props} /> : props.children;
}
