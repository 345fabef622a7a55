import { useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Measured {
  ref: Ref<View>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's width, known before its first frame is drawn, and the props to give that view. */
export function useWidth(): [number, Measured] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.offsetWidth ?? 0), []);
  // A screen behind another measures zero wide in a browser. Its width stays as it was.
  return [width, { ref, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) }];
}
