import type { ReactNode } from 'react';
import * as libraries from './motion-libraries';

export type MotionLibraries = typeof libraries;

export function MotionRoot({ children }: { children: ReactNode }): ReactNode {
  return <libraries.GestureHandlerRootView>{children}</libraries.GestureHandlerRootView>;
}

/** Null in a browser until it has fetched them, so a screen must make sense without them. */
export const useMotionLibraries = (): MotionLibraries | null => libraries;
