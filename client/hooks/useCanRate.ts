import type { Trip } from '@shared/contract/trips';
import { isRatingOpen } from '@shared/tripRules';

import { useServerClock } from './useServerClock';

export function useCanRate(trip: Trip | undefined): boolean {
  return useServerClock((nowMs) =>
    trip?.completedAt && !trip.rating ? isRatingOpen(new Date(trip.completedAt), new Date(nowMs)) : false,
  );
}
