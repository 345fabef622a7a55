import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextZoomContext } from './text-zoom';
import { WIDTH } from './tokens';

interface Layout {
  size: 'phone' | 'tablet' | 'laptop';
  width: number;
  height: number;
  gutter: number;
  landscape: boolean;
  /** Her text size, as a multiple of the usual. */
  fontScale: number;
  /** A narrow phone or large text: things that usually share a line should stack. */
  cramped: boolean;
  /** Text so large for the window that the words need the room of any decoration beside them. */
  largeText: boolean;
  /** So few lines fit that a pinned footer would leave too little else in view. */
  short: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale: phoneScale } = useWindowDimensions();
  const fontScale = phoneScale * use(TextZoomContext);
  const size = width >= WIDTH.laptop ? 'laptop' : width >= WIDTH.tablet ? 'tablet' : 'phone';
  return {
    size,
    width,
    height,
    gutter: size === 'phone' ? 20 : 32,
    landscape: width > height,
    fontScale,
    cramped: width / fontScale < 350,
    largeText: width / fontScale < 280,
    short: height / fontScale < 480,
  };
}
