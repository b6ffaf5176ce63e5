import { createSelector } from '@reduxjs/toolkit';

import type { Place } from '@shared/contract/fields';
import { distanceKm, type LatLng } from '@shared/geo';
import { RULES } from '@shared/rules';

import { selectTripsNewestFirst } from './trips';

const KEPT = 6;

/** Too close together to ride between. */
export function isSameSpot(left: LatLng, right: LatLng): boolean {
  return distanceKm(left, right) < RULES.minTripKm;
}

function firstDistinct(places: Place[]): Place[] {
  const kept: Place[] = [];
  for (const place of places) {
    if (kept.length === KEPT) break;
    if (!kept.some((seen) => seen.label === place.label || isSameSpot(seen, place))) kept.push(place);
  }
  return kept;
}

export const selectRecentDestinations = createSelector(selectTripsNewestFirst, (trips): Place[] =>
  firstDistinct(trips.map(({ drop }) => drop)),
);

/** Both ends of past trips, since the way back starts where the last ride ended. */
export const selectRecentPlaces = createSelector(selectTripsNewestFirst, (trips): Place[] =>
  firstDistinct(trips.flatMap(({ pickup, drop }) => [drop, pickup])),
);
