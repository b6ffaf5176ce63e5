import type { Place } from '@shared/contract/fields';
import type { Config } from '@shared/contract/service';
import type { LatLng } from '@shared/geo';

export interface Route {
  /** Not rounded. */
  distanceKm: number;
  /** With traffic. Not rounded. */
  durationMin: number;
  /** From the kerb nearest the start to the kerb nearest the end. At least two. */
  points: LatLng[];
}

export type RouteFailure = 'outside_area' | 'no_route';

/** Everything the server knows about geography. All of it is in memory, so nothing here waits. */
export interface City {
  readonly info: Config['city'];
  route(from: LatLng, to: LatLng): Route | RouteFailure;
  /** Minutes by road from each origin to `to`, or null where there is no way. For taxis a few kilometres off at most. */
  minutesTo(to: LatLng, origins: readonly LatLng[]): (number | null)[];
  /** Best first. A label reads "main part, what tells it apart". */
  search(query: string, near?: LatLng): Place[];
  /** `point` with a label and the nearest spot a taxi can stop at, or null outside the service area. */
  reverse(point: LatLng): (Place & { kerb: LatLng }) | null;
  /** A gzipped vector tile, or null where there is nothing to draw. */
  tile(zoom: number, x: number, y: number): Uint8Array | null;
}
