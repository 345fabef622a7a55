import { useState } from 'react';
import { shallow } from 'zustand/shallow';

export interface Draft<Fields> {
  draft: Fields;
  isDirty: boolean;
  set: (changes: Partial<Fields>) => void;
}

/** Her changes laid over `start`. A field that she has not touched follows `start` as it changes. */
export function useDraft<Fields extends object>(start: Fields): Draft<Fields> {
  const [changes, setChanges] = useState<Partial<Fields>>({});
  const draft = { ...start, ...changes };
  return {
    draft,
    isDirty: !shallow(draft, start),
    set: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
  };
}
