import { useEffect, useState } from 'react';

import type { Failure } from '@/lib/failure';

import type * as mainScreens from './mainScreens';

/** While Sign-in shows, the rest waits this long, so as not to compete with its first paint. */
const PREFETCH_AFTER_MS = 1500;

const UNANSWERED: Failure = { kind: 'unanswered' };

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
  return { ...loaded, retry: () => window.location.reload() };
}
