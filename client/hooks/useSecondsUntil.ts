import { useServerClock } from './useServerClock';

/** Whole seconds left by the server's clock, down to 0. */
export function useSecondsUntil(deadlineMs: number | null): number {
  return useServerClock((nowMs) => (deadlineMs === null ? 0 : Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000))));
}
