export type Shortcuts = Partial<Record<'Space' | 'ArrowLeft' | 'ArrowRight' | 'Escape', () => void>>;

/** Keys for the whole screen, which only a browser reports. */
export function useShortcuts(_: Shortcuts): void {}
