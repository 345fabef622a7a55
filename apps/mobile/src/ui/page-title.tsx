import type { ReactNode } from 'react';

/** Names the browser's tab, which a phone does not have. */
export function PageTitle(_: { title: string }): ReactNode {
  return null;
}
