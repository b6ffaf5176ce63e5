import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import { distance } from 'geokdbush';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Pose extends LatLng {
  /** Degrees clockwise from north. */
  heading: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Great-circle distance: what the spec's 100 m and 5 km limits are measured in. */
export function distanceKm(from: LatLng, to: LatLng): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}

export function headingBetween(from: LatLng, to: LatLng): number {
  return (new CheapRuler(from.lat).bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/** The signed turn of at most half a circle that takes one heading to another. */
export function shortestTurn(fromHeading: number, toHeading: number): number {
  return ((((toHeading - fromHeading) % 360) + 540) % 360) - 180;
}

export function isInside(bounds: Bounds, { lat, lng }: LatLng): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function encodeRoute(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeRoute(route: string): LatLng[] {
  return polyline.decode(route).map(([lat, lng]) => ({ lat, lng }));
}
