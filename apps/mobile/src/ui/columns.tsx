import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './layout';
import { Inline } from './stack';
import type { Space } from './tokens';

interface Props {
  children: ReactNode;
  /** The least width of a column at normal text size. Columns that would be narrower wrap. */
  min?: number;
  gap?: Space;
}

/** Children in equal columns. */
export function Columns({ children, min = 150, gap = 8 }: Props): ReactNode {
  const { fontScale } = useLayout();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: min * fontScale, maxWidth: '100%' } as const;
  return (
    <Inline wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </Inline>
  );
}
