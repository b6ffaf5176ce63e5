import Flatbush from 'flatbush';

import type { LatLng } from '@shared/geo';

import { lngScale, METRES_PER_DEGREE } from '../geometry';
import type { RoadData } from './roadData';

/** A spot on a road where a taxi can stop. */
export interface Kerb extends LatLng {
  link: number;
  /** From the start of the link. */
  alongMetres: number;
  /** From the point that was asked about. */
  awayMetres: number;
}

/** Most points are beside a road, so a small box is tried first. The last is the limit of the service area. */
const REACHES_METRES = [50, 200, 1000];

export function linkMetres({ pointMetres, linkFirstPoint }: RoadData, link: number): number {
  return pointMetres[linkFirstPoint[link + 1]! - 1]!;
}

export class KerbFinder {
  private readonly index: Flatbush;

  constructor(private readonly roads: RoadData) {
    this.index = Flatbush.from(roads.kerbIndex);
  }

  /** The nearest kerb, on a link that passes `accepts` if that is given. Null if none is within reach. */
  nearest({ lat, lng }: LatLng, accepts?: (link: number) => boolean): Kerb | null {
    if (!(Math.abs(lat) < 89 && Math.abs(lng) <= 180)) return null;
    const { points, kerbSegments, pointLink } = this.roads;
    const scale = lngScale(lat);

    for (const reachMetres of REACHES_METRES) {
      const reach = reachMetres / METRES_PER_DEGREE;
      let bestSquare = reach * reach;
      let bestSegment = -1;
      let bestShare = 0;
      for (const found of this.index.search(lng - reach / scale, lat - reach, lng + reach / scale, lat + reach)) {
        const segment = kerbSegments[found]!;
        const x = (points[segment * 2]! - lng) * scale;
        const y = points[segment * 2 + 1]! - lat;
        const dx = (points[segment * 2 + 2]! - lng) * scale - x;
        const dy = points[segment * 2 + 3]! - lat - y;
        const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
        const square = (x + share * dx) ** 2 + (y + share * dy) ** 2;
        if (square >= bestSquare || (accepts && !accepts(pointLink[segment]!))) continue;
        bestSquare = square;
        bestSegment = segment;
        bestShare = share;
      }
      if (bestSegment >= 0) return this.kerbOn(bestSegment, bestShare, Math.sqrt(bestSquare) * METRES_PER_DEGREE);
    }
    return null;
  }

  private kerbOn(segment: number, share: number, awayMetres: number): Kerb {
    const { points, pointLink, pointMetres } = this.roads;
    return {
      lat: between(points[segment * 2 + 1]!, points[segment * 2 + 3]!, share),
      lng: between(points[segment * 2]!, points[segment * 2 + 2]!, share),
      link: pointLink[segment]!,
      alongMetres: between(pointMetres[segment]!, pointMetres[segment + 1]!, share),
      awayMetres,
    };
  }
}

function between(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
