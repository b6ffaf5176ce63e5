import { useCallback, useEffect, useState } from 'react';

import { POLL_EVERY_MS } from '@/lib/liveRide';
import { pollLiveTrip, syncOpenTrips } from '@/store/tripSync';

import { useNowAndOnReturn } from './useNowAndOnReturn';
import { useAppDispatch, useIsOnline } from './useStore';

/** Keeps the saved trips in step with the server. Returns true once it has asked for the first time. */
export function useTripSync(hasLiveTrip: boolean): boolean {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [hasAsked, setHasAsked] = useState(false);

  useNowAndOnReturn(
    useCallback(() => isOnline && dispatch(syncOpenTrips()).then(() => setHasAsked(true)), [dispatch, isOnline]),
  );

  useEffect(() => {
    if (!hasLiveTrip || !isOnline) return undefined;
    const timer = setInterval(() => void dispatch(pollLiveTrip()), POLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasLiveTrip, isOnline]);

  return hasAsked;
}
