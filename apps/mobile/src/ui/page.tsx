import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The root of every screen. Only a browser has a use for the title. */
export function Page({ title: _title, ...view }: ViewProps & { title: string }): ReactNode {
  return <View role="main" {...view} />;
}
