import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/ui/layout';

export const PANEL_PADDING = 20;

interface PanelSize {
  landscape: boolean;
  /** The width of the panel's contents. */
  width: number;
  typeScale: number;
  /** Upright, with so little height that the coach would be squeezed out. */
  isShort: boolean;
  /** Too narrow, at her text size, for a word beside three round buttons. */
  isNarrow: boolean;
}

const SHORT_PHONE = 680;
const NARROW_PANEL = 330;

export function usePanelSize(): PanelSize {
  const { width, height, landscape, size } = useLayout();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const inner = (landscape ? width / 2 - insets.right : width) - 2 * PANEL_PADDING;
  return {
    landscape,
    width: inner,
    isNarrow: inner / fontScale < NARROW_PANEL,
    typeScale: size === 'laptop' ? 1.5 : 1,
    isShort: !landscape && height - insets.top - insets.bottom < SHORT_PHONE,
  };
}
