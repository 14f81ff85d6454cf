export function useHelpNowPrefetch(): void {}
