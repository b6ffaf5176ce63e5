import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useStore';
import type { Failure } from '@/lib/failure';

import type * as mainScreens from './mainScreens';

/** What is not needed yet waits this long, so as not to compete with the first paint. */
const PREFETCH_AFTER_MS = 1500;

const UNANSWERED: Failure = { kind: 'unanswered' };

/** A private window or a page without HTTPS may not keep the app, and then it only needs the server to load. */
function keepForOffline(): void {
  navigator.serviceWorker?.register('/serviceWorker.js').catch(() => undefined);
}

/** The browser fetches all that is behind sign-in as one later piece, so that going offline afterwards loses no screen. */
export function useMainScreens(isNeeded: boolean): {
  screens?: typeof mainScreens;
  error?: unknown;
  retry?: () => void;
} {
  const [loaded, setLoaded] = useState<{ screens?: typeof mainScreens; error?: Failure }>({});
  useEffect(() => {
    const load = (): Promise<void> =>
      import('./mainScreens').then(
        (screens) => setLoaded({ screens }),
        () => setLoaded({ error: UNANSWERED }),
      );
    const timer = setTimeout(load, isNeeded ? 0 : PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  const canKeep = useIsOnline() && isNeeded && loaded.screens !== undefined;
  useEffect(() => {
    if (!canKeep) return undefined;
    const timer = setTimeout(keepForOffline, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [canKeep]);
  return { ...loaded, retry: () => window.location.reload() };
}
