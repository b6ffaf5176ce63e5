import CheapRuler from 'cheap-ruler';

import { distanceKm, headingBetween, type LatLng, type Pose, shortestTurn } from '@shared/geo';
import type { RouteLine } from '@shared/routeLine';

/** Where a taxi is drawn, and how far along which road if it is on one. */
export interface Spot extends Pose {
  road?: { line: RouteLine; alongKm: number };
}

/** A taxi's way from one report to the next, for a progress from 0 to 1. */
export type Glide = (progress: number) => Spot;

/** The share of a glide that a turn takes. */
const TURN_SHARE = 0.12;
/** A shorter move is the GPS wandering, and says nothing of direction. */
const STANDING_KM = 0.008;
/** A longer move is a gap in the reports, and a glide would only race over the rooftops. */
const JUMP_KM = 1;
const ON_ROAD_KM = 0.04;
/** How much longer than the straight line the road between two reports can be. */
const DETOUR = { times: 3, plusKm: 0.15 };
const ROLL_IN_KM = 0.025;
/** The turns, in degrees, that are taken for a street corner. */
const CORNER = { from: 40, to: 140 };

function turn(from: number, to: number, share: number): number {
  return (from + shortestTurn(from, to) * Math.min(1, Math.max(0, share)) + 360) % 360;
}

function advance(pose: Pose, km: number): Pose {
  const [lng, lat] = new CheapRuler(pose.lat).destination([pose.lng, pose.lat], km, pose.heading);
  return { lat, lng, heading: pose.heading };
}

/** Across the map: it turns to face its way, drives, and turns to the reported heading. */
function straightGlide(from: Pose, to: Pose): Glide {
  const km = distanceKm(from, to);
  if (km > JUMP_KM) return () => to;
  const course = km < STANDING_KM ? to.heading : headingBetween(from, to);
  const eastward = shortestTurn(from.lng, to.lng);
  return (progress) => ({
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: to.lng - eastward * (1 - progress),
    heading: turn(turn(from.heading, course, progress / TURN_SHARE), to.heading, 1 - (1 - progress) / TURN_SHARE),
  });
}

/** A taxi that has turned did so where its two headings cross. Going by there keeps it off the rooftops. */
function cornerGlide(from: Pose, to: Pose): Glide | null {
  const km = distanceKm(from, to);
  const bend = shortestTurn(from.heading, to.heading);
  if (km > JUMP_KM || Math.abs(bend) < CORNER.from || Math.abs(bend) > CORNER.to) return null;

  // The law of sines, on the triangle of the two reports and the corner.
  const sine = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
  const course = headingBetween(from, to);
  const beforeKm = (km * sine(to.heading - course)) / sine(bend);
  const afterKm = (km * sine(course - from.heading)) / sine(bend);
  if (Math.min(beforeKm, afterKm) < STANDING_KM) return null;

  const corner = advance(from, beforeKm);
  const cornerAt = beforeKm / (beforeKm + afterKm);
  const [before, after] = [straightGlide(from, corner), straightGlide(corner, to)];
  return (progress) => ({
    ...(progress < cornerAt ? before(progress / cornerAt) : after((progress - cornerAt) / (1 - cornerAt))),
    heading: turn(from.heading, to.heading, cornerAt + (progress - cornerAt) / TURN_SHARE),
  });
}

/** Along `line`, never backwards. Null when either end is off it. */
function roadGlide(from: Spot, to: Pose, line: RouteLine): Glide | null {
  const start = from.road?.line === line ? { alongKm: from.road.alongKm, offKm: 0 } : line.locate(from);
  const reachKm = distanceKm(from, to) * DETOUR.times + DETOUR.plusKm;
  const end = line.locateBetween(to, start.alongKm, start.alongKm + reachKm);
  if (Math.max(start.offKm, end.offKm) > ON_ROAD_KM) return null;
  return (progress) => {
    const alongKm = start.alongKm + (end.alongKm - start.alongKm) * progress;
    const pose = line.poseAt(alongKm);
    const heading = line.lengthKm < STANDING_KM ? to.heading : pose.heading;
    return { ...pose, heading: turn(from.heading, heading, progress / TURN_SHARE), road: { line, alongKm } };
  };
}

/** By the route if it can. A new route starts at the latest report, so the old one may be the way there. */
export function glideBetween(from: Spot, to: Pose, route: RouteLine | null): Glide {
  return (
    (route && roadGlide(from, to, route)) ??
    (from.road && roadGlide(from, to, from.road.line)) ??
    cornerGlide(from, to) ??
    straightGlide(from, to)
  );
}

/** The road still ahead of a taxi that is at `spot` and gliding to `end`. */
export function roadAhead(spot: Spot, end: Spot, route: RouteLine): LatLng[] {
  if (spot.road?.line === route) return route.remainingFrom(spot.road.alongKm);
  const lead = spot.road && end.road ? spot.road.line.remainingFrom(spot.road.alongKm, end.road.alongKm) : [];
  return [...lead, ...route.remainingFrom(route.locate(end).alongKm)];
}

/** Where a newly seen taxi starts from, so that it rolls into place and the map is never frozen at first. */
export function justBehind(pose: Pose): Pose {
  return advance(pose, -ROLL_IN_KM);
}
