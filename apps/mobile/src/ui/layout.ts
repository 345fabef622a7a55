import { useWindowDimensions } from 'react-native';
import { WIDTH } from './tokens';

export interface Layout {
  size: 'phone' | 'tablet' | 'laptop';
  width: number;
  height: number;
  gutter: number;
  landscape: boolean;
  /** A narrow phone or large text: things that usually share a line should stack. */
  cramped: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const size = width >= WIDTH.laptop ? 'laptop' : width >= WIDTH.tablet ? 'tablet' : 'phone';
  return {
    size,
    width,
    height,
    gutter: size === 'phone' ? 20 : 32,
    landscape: width > height,
    cramped: width / fontScale < 350,
  };
}
