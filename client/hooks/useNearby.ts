import { skipToken } from '@reduxjs/toolkit/query/react';

import { REFRESH_MS } from '@/constants/mapTiming';
import { nearbyQuery } from '@/store/nearby';
import type { Nearby } from '@shared/contract/fleet';
import type { LatLng } from '@shared/geo';

import { useIsShown } from './useIsShown';
import { useIsOnline } from './useStore';

export interface NearbyState {
  /** Unknown while loading, offline or failing: old positions would promise taxis that have gone. */
  found: Nearby | undefined;
  error: unknown;
  retry: () => void;
}

/** The taxis around a point, refreshed only while the screen shows. An unchanged answer renders nothing. */
export function useNearby(point: LatLng | null): NearbyState {
  const isOnline = useIsOnline();
  const { refetch } = nearbyQuery.useQuerySubscription(point ?? skipToken, {
    skip: !useIsShown(),
    pollingInterval: REFRESH_MS.nearbyTaxis,
    refetchOnMountOrArgChange: true,
  });
  const { data, error } = nearbyQuery.useQueryState(point ?? skipToken, {
    selectFromResult: (result) => ({ data: result.data, error: result.error }),
  });
  return { found: isOnline && !error ? data : undefined, error, retry: refetch };
}
