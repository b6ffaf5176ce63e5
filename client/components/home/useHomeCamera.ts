import { useState } from 'react';

import type { Camera } from '@/components/map/mapProps';
import { around, reachFor, stillServes } from '@/lib/nearbyView';
import type { NearbyTaxi } from '@shared/contract/fleet';
import type { LatLng } from '@shared/geo';

interface HomeCamera {
  camera: Camera;
  release: () => void;
  recentre: () => void;
}

/** Keeps `centre` in the middle and the nearest taxis in sight. Once released, it waits for a new `topic`. */
export function useHomeCamera(
  centre: LatLng | null,
  taxis: readonly NearbyTaxi[] | undefined,
  topic: string,
): HomeCamera {
  const distances = taxis?.map((taxi) => taxi.distanceKm) ?? [];
  const fresh = { topic, reachKm: reachFor(distances), isGuess: !taxis, isReleased: false };
  const [view, setView] = useState(fresh);
  const isOutdated = taxis && !view.isReleased && (view.isGuess || !stillServes(view.reachKm, distances));
  if (view.topic !== topic || isOutdated) setView(fresh);

  return {
    camera: centre && !view.isReleased ? around(centre, view.reachKm) : null,
    release: () => setView({ ...view, isReleased: true }),
    recentre: () => setView(fresh),
  };
}
