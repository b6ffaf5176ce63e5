import type { Position } from '@shared/contract/fleet';
import type { SharedTrip, Trip, TripProgress } from '@shared/contract/trips';
import { decodeRoute, type LatLng } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';
import type { TripLeg, TripStatus } from '@shared/tripStatus';

export const POLL_EVERY_MS = 5000;

/** A live trip's status, with a round trip's legs in place of `in_progress`. */
export type Stage = Extract<TripStatus, 'requested' | 'accepted' | 'arriving' | 'in_progress'> | TripLeg;

/** All that the map and the headline show of a live trip, to its passenger or to someone with its link. */
export interface LiveRide {
  stage: Stage;
  taxiTypeId: string;
  position: Position | null;
  etaMin: number | null;
  /** The road that matters at this stage. */
  road: string | null;
  pickup: LatLng | null;
  drop: LatLng | null;
}

function roadAt(stage: Stage, { approachRoute, route, returnRoute }: SharedTrip): string | null {
  if (stage === 'accepted') return approachRoute ?? null;
  if (stage === 'arriving' || stage === 'waiting') return null;
  return (stage === 'return' ? returnRoute : route) ?? null;
}

/** For a live trip only. A share link carries no places, so there the route's ends stand for them. */
export function toLiveRide(
  trip: SharedTrip & Partial<Pick<Trip, 'pickup' | 'drop'>>,
  progress?: TripProgress,
): LiveRide {
  const stage = trip.leg ?? (trip.status as Stage);
  const { position = null, etaMin = null } = progress ?? trip;
  const route = trip.pickup ? [] : decodeRoute(trip.route ?? '');
  return {
    stage,
    taxiTypeId: trip.taxiTypeId ?? '',
    position,
    etaMin,
    road: roadAt(stage, trip),
    pickup: trip.pickup ?? route[0] ?? null,
    drop: trip.drop ?? route.at(-1) ?? null,
  };
}

/** The end of the journey that the taxi is heading for, or standing at. */
export function endInPlay(stage: Stage): 'pickup' | 'drop' {
  return stage === 'in_progress' || stage === 'outbound' || stage === 'waiting' ? 'drop' : 'pickup';
}

/** What the camera keeps in view: the taxi all along its glide from `glidingFrom`, and the way still to go. */
export function pointsInView(ride: LiveRide, glidingFrom: LatLng | null): LatLng[] {
  const { stage, road, position } = ride;
  const line = road ? new RouteLine(road) : null;
  const start = glidingFrom ?? position;
  const ahead = line?.remainingFrom(start ? line.locate(start).alongKm : 0) ?? [];
  return [...ahead, start, position, ride[endInPlay(stage)]].flatMap((point) =>
    point ? [{ lat: point.lat, lng: point.lng }] : [],
  );
}
