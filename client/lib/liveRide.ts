import { REFRESH_MS } from '@/constants/mapTiming';
import type { Position } from '@shared/contract/fleet';
import type { SharedTrip, Trip, TripProgress } from '@shared/contract/trips';
import { decodeRoute, type LatLng } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';
import { RULES } from '@shared/rules';
import { TRIP_LEGS, type TripLeg, type TripStatus } from '@shared/tripStatus';

export const POLL_EVERY_MS = REFRESH_MS.trackedTaxi;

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

/** What the camera keeps in view: the taxi, and the way still to go. */
export function pointsInView(ride: LiveRide): LatLng[] {
  const { stage, road, position } = ride;
  const line = road ? new RouteLine(road) : null;
  const ahead = line?.remainingFrom(position ? line.locate(position).alongKm : 0) ?? [];
  return [...ahead, position, ride[endInPlay(stage)]].flatMap((point) =>
    point ? [{ lat: point.lat, lng: point.lng }] : [],
  );
}

/** The steps to show. A round trip's legs take over the bar once the ride has begun, since six would not fit. */
export function stepsAround(stage: Stage): readonly Stage[] {
  return TRIP_LEGS.some((leg) => leg === stage)
    ? ['arriving', ...TRIP_LEGS]
    : ['requested', 'accepted', 'arriving', 'in_progress'];
}

/** The ETA as a time of day, counted from the report that it was measured at. */
export function arrivalTime({ position, etaMin }: LiveRide): string | null {
  return position && etaMin !== null ? new Date(Date.parse(position.updatedAt) + etaMin * 60_000).toISOString() : null;
}

const secondsSince = (iso: string, nowMs: number): number => Math.floor((nowMs - Date.parse(iso)) / 1000);

const STALE_AFTER_SEC = 30;

/** The position's age in seconds, or null while it is fresh enough to pass for the present. */
export function staleFor(position: Position | null, nowMs: number): number | null {
  const age = position ? secondsSince(position.updatedAt, nowMs) : 0;
  return age > STALE_AFTER_SEC ? age : null;
}

const OVERDUE = { times: 2, plusMin: 30 };

/** The passenger cannot end a ride, so one whose driver has gone silent, or never ends it, needs the office. */
export function seemsStuck(trip: Trip, position: Position | null, nowMs: number): boolean {
  if (!trip.startedAt) return false;
  const overdueMin = trip.estDurationMin * OVERDUE.times + trip.waitMinutes + OVERDUE.plusMin;
  const isSilent = (staleFor(position, nowMs) ?? 0) >= RULES.driverSilenceSec;
  return isSilent || secondsSince(trip.startedAt, nowMs) > overdueMin * 60;
}
