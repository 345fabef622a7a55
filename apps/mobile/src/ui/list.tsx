import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

/** In a browser LegendList would pass this on to the DOM, which has no such attribute. */
const KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' } as const });

/** A long list, which draws only the rows in view. */
export function List<T>(props: LegendListProps<T> & { ref?: Ref<LegendListRef> }): ReactNode {
  return (
    <StillWhileHidden>
      <LegendList {...KEYBOARD} {...props} />
    </StillWhileHidden>
  );
}

/**
 * In a browser the rows of a screen behind another measure zero high. A list that took new items there
 * would draw more and more of them to fill itself, until React gave up on the screen.
 */
function StillWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isMeasurable = useIsFocused() || Platform.OS !== 'web';
  const [shown, setShown] = useState(isMeasurable ? children : null);
  if (isMeasurable && shown !== children) setShown(children);
  return shown;
}
