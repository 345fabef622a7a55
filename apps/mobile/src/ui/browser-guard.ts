/** A phone has no way off a screen but the navigator's own. */
export function useBrowserGuard(_isActive: boolean, _onBack: (carryOn: () => void) => void): void {}
