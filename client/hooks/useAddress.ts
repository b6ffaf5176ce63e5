import { skipToken } from '@reduxjs/toolkit/query';

import { type Walk, walkBetween } from '@/lib/walk';
import { journeyQueries } from '@/store/journeyQueries';
import type { Place } from '@shared/contract/fields';
import type { LatLng } from '@shared/geo';

export interface Address {
  /** Null until this very point has been named. */
  place: Place | null;
  walk: Walk | null;
  error: unknown;
  retry: () => void;
}

export function useAddress(point: LatLng | null): Address {
  const { currentData, error, isFetching, refetch } = journeyQueries.useAddressQuery(
    point ? { lat: point.lat, lng: point.lng } : skipToken,
  );
  if (!currentData) return { place: null, walk: null, error: isFetching ? undefined : error, retry: refetch };
  const { kerb, ...place } = currentData;
  return { place, walk: walkBetween(place, kerb), error: undefined, retry: refetch };
}
