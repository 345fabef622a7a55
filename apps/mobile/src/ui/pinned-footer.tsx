import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { keepToastsAbove } from './toast';

/** Stays under a screen's scrolling body. No toast covers its buttons. */
export function PinnedFooter({
  ground = 'canvas',
  children,
}: {
  ground?: 'canvas' | 'card';
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const isInFront = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (isInFront ? keepToastsAbove(height) : undefined), [isInFront, height]);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ backgroundColor: colors[ground], borderTopWidth: 1, borderColor: colors.line }}
    >
      {children}
    </View>
  );
}
