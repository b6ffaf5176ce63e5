import { type LiveRide, pointsInView } from '@/lib/liveRide';
import type { Trip } from '@shared/contract/trips';
import { decodeRoute } from '@shared/geo';

import type { TaxiMapProps } from '../map/mapProps';

export function liveScene(ride: LiveRide): TaxiMapProps {
  const { pickup, drop, position, road, taxiTypeId } = ride;
  const way = position ? { tracked: { taxiTypeId, pose: position, route: road } } : { route: road };
  return { camera: { fit: pointsInView(ride) }, pickup, drop, ...way };
}

export function endedScene({ pickup, drop, route }: Trip): TaxiMapProps {
  return { camera: { fit: [pickup, ...decodeRoute(route), drop] }, pickup, drop, route };
}
