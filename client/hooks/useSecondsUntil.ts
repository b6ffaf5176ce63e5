import { useSyncExternalStore } from 'react';

import { serverNow } from '@/lib/serverTime';

const CHECK_EVERY_MS = 250;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Whole seconds left by the server's clock, down to 0. Re-renders only when that number changes. */
export function useSecondsUntil(deadlineMs: number | null): number {
  return useSyncExternalStore(subscribe, () =>
    deadlineMs === null ? 0 : Math.max(0, Math.ceil((deadlineMs - serverNow()) / 1000)),
  );
}
