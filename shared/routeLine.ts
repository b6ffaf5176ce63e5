import CheapRuler from 'cheap-ruler';

import { decodeRoute, distanceKm, headingBetween, type LatLng, type Pose } from './geo';

type LngLat = [number, number];

const toLngLat = ({ lat, lng }: LatLng): LngLat => [lng, lat];
const toLatLng = ([lng, lat]: LngLat): LatLng => ({ lat, lng });

/** Long enough to round a corner smoothly, short enough to stay on the street. */
const HEADING_SPAN_KM = 0.006;

/** A route that can be measured and travelled along. Its methods take kilometres from the start. */
export class RouteLine {
  readonly lengthKm: number;
  private readonly line: LngLat[];
  private readonly ruler: CheapRuler;

  constructor(polyline: string) {
    const points = decodeRoute(polyline);
    const [start] = points;
    if (!start) throw new Error('A route needs at least one point');
    this.line = (points.length > 1 ? points : [start, start]).map(toLngLat);
    this.ruler = new CheapRuler(start.lat);
    this.lengthKm = this.ruler.lineDistance(this.line);
  }

  /** How far along the route its nearest spot to `point` is, and how far `point` is from that spot. */
  locate(point: LatLng): { alongKm: number; offKm: number } {
    return this.locateOn(this.line, point);
  }

  poseAt(alongKm: number): Pose {
    const km = Math.min(Math.max(alongKm, 0), this.lengthKm);
    const heading = headingBetween(this.pointAt(km - HEADING_SPAN_KM), this.pointAt(km + HEADING_SPAN_KM));
    return { ...this.pointAt(km), heading };
  }

  /** Like `locate`, on one stretch only, since a route may pass the same spot twice. */
  locateBetween(point: LatLng, fromKm: number, untilKm: number): { alongKm: number; offKm: number } {
    const stretch = this.ruler.lineSliceAlong(fromKm, untilKm, this.line);
    if (stretch.length < 2) return { alongKm: fromKm, offKm: distanceKm(this.pointAt(fromKm), point) };
    const { alongKm, offKm } = this.locateOn(stretch, point);
    return { alongKm: fromKm + alongKm, offKm };
  }

  remainingFrom(alongKm: number, untilKm = Infinity): LatLng[] {
    return this.ruler.lineSliceAlong(alongKm, untilKm, this.line).map(toLatLng);
  }

  private locateOn(line: LngLat[], point: LatLng): { alongKm: number; offKm: number } {
    const nearest = this.ruler.pointOnLine(line, toLngLat(point));
    return {
      alongKm: this.ruler.lineDistance([...line.slice(0, nearest.index + 1), nearest.point]),
      offKm: this.ruler.distance(nearest.point, toLngLat(point)),
    };
  }

  private pointAt(alongKm: number): LatLng {
    return toLatLng(this.ruler.along(this.line, alongKm));
  }
}
