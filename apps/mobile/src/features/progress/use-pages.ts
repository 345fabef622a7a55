import { useMemo, useState } from 'react';

const PAGE = 100;

/** A list works out a place for every item that it is given, drawn or not, so it gets them a page at a time. */
export function usePages<T>(items: T[]): { shown: T[]; showMore: () => void } {
  const [count, setCount] = useState(PAGE);
  const shown = useMemo(() => items.slice(0, count), [items, count]);
  return { shown, showMore: () => setCount(shown.length + PAGE) };
}
