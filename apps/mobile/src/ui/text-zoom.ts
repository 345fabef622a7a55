import { createContext } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** How much the app itself must enlarge text to reach the size that she chose. */
export const TextZoomContext = createContext(1);

/** Does to a style what a phone's text-size setting does. */
export function zoomed(style: StyleProp<TextStyle>, zoom: number): StyleProp<TextStyle> {
  if (zoom === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * zoom, lineHeight: lineHeight && lineHeight * zoom }];
}
