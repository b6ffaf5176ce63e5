import { tripQueries } from '@/store/tripQueries';
import type { Trip } from '@shared/contract/trips';

import { useAppSelector } from './useStore';

interface TripResult {
  trip: Trip | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The saved trip at once, refreshed now and every `pollMs`. */
export function useTrip(tripId: string, pollMs = 0): TripResult {
  const { error, refetch } = tripQueries.useTripQuery(tripId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: pollMs,
    selectFromResult: (result) => ({ error: result.error }),
  });
  return { trip: useAppSelector((state) => state.trips[tripId]), error, refetch };
}
