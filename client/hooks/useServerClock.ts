import { useSyncExternalStore } from 'react';

import { serverNow } from '@/lib/serverTime';

const CHECK_EVERY_MS = 250;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** A value that depends on the server's time. Re-renders only when that value changes. */
export function useServerClock<Value extends number | string | boolean | null>(read: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}
