import { distanceKm, type LatLng } from '@shared/geo';

/** Any nearer, and the passenger is already on that road's pavement. */
const AT_THE_KERB_METRES = 15;
const ROUNDED_TO_METRES = 5;

export interface Walk {
  line: [LatLng, LatLng];
  metres: number;
}

/** The way from a point to where a taxi can stop, or null when the road is right there. */
export function walkBetween(point: LatLng, kerb: LatLng): Walk | null {
  const metres = Math.round((distanceKm(point, kerb) * 1000) / ROUNDED_TO_METRES) * ROUNDED_TO_METRES;
  return metres > AT_THE_KERB_METRES ? { line: [point, kerb], metres } : null;
}
