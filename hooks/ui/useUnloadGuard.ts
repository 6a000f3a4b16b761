/** A phone terminates an app without asking it. */
export function useUnloadGuard(_isEnabled: boolean): void {}
