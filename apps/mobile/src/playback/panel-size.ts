import { clamp } from '@coach/core/numbers';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/ui/layout';

interface PanelSize {
  landscape: boolean;
  padding: number;
  /** The width of the panel's contents. */
  width: number;
  typeScale: number;
  /** The share of its usual size at which the countdown fits. */
  timerShrink: number;
  /** Upright, with so little height that the coach would be squeezed out. */
  isShort: boolean;
  /** Too narrow, at her text size, for a word beside three round buttons. */
  isNarrow: boolean;
}

const SHORT_PHONE = 680;
const NARROW_PANEL = 330;
const FOUR_BUTTONS_WIDTH = 280;
const TIMER = { width: 340, height: 144 };
/** The height of all but the countdown. Upright, that takes in the least stage worth having. */
const OTHER_HEIGHT = { landscape: 256, upright: 470 };

/** The part of that which grows with her text size. */
const WORDS_HEIGHT = 100;

export function usePanelSize(): PanelSize {
  const { width: windowWidth, height: windowHeight, fontScale, landscape, size } = useLayout();
  const insets = useSafeAreaInsets();

  const [typeScale, padding] = size === 'laptop' ? [1.5, 40] : [1, 20];
  const width = landscape
    ? Math.max(windowWidth / 2 - insets.right - 2 * padding, FOUR_BUTTONS_WIDTH)
    : windowWidth - 2 * padding;
  const height = windowHeight - insets.top - insets.bottom;
  const otherHeight = OTHER_HEIGHT[landscape ? 'landscape' : 'upright'] + WORDS_HEIGHT * (fontScale - 1);
  const timerHeight = height - otherHeight * typeScale;
  return {
    landscape,
    padding,
    width,
    typeScale,
    timerShrink: clamp(Math.min(width / TIMER.width, timerHeight / TIMER.height) / typeScale, 0.45, 1),
    isShort: !landscape && height < SHORT_PHONE,
    isNarrow: width / fontScale < NARROW_PANEL,
  };
}
