import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { MotionLibraries } from './motion';
import { Stack } from './stack';
import { whenIdle } from './when-idle';

const loaded = createStore<MotionLibraries | null>(() => null);

function load(): void {
  if (loaded.getState()) return;
  import('./motion-libraries').then(
    // A module runs when it is first used. The copy runs them now, and not as she opens Progress.
    (libraries) => loaded.setState({ ...libraries }),
    // She may be offline. The next screen that wants them tries again.
    () => undefined,
  );
}

/** Fetches the libraries once the first screen is up, so that no later screen waits for them or needs the network. */
export function MotionRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => whenIdle(load), []);
  return <Stack grow>{children}</Stack>;
}

export function useMotionLibraries(): MotionLibraries | null {
  useEffect(load, []);
  return useStore(loaded);
}
