import { useCallback, useEffect } from 'react';

import { syncBackground } from '@/store/background';

import { useNowAndOnReturn } from './useNowAndOnReturn';
import { useAppDispatch } from './useStore';

/** Starts and stops background location with the live trip. A return to the app may bring a changed permission. */
export function useBackgroundLocation(hasLiveTrip: boolean): void {
  const dispatch = useAppDispatch();
  useNowAndOnReturn(useCallback(() => hasLiveTrip && dispatch(syncBackground()), [dispatch, hasLiveTrip]));
  useEffect(() => {
    if (!hasLiveTrip) void dispatch(syncBackground());
  }, [dispatch, hasLiveTrip]);
  // Signing out ends this screen and forgets the trip, which stops it.
  useEffect(() => () => void dispatch(syncBackground()), [dispatch]);
}
