import type { LatLng } from '@shared/geo';

import { type Kerb, KerbFinder } from './roads/kerbs';
import type { RoadData } from './roads/roadData';
import { createWaterTest, type WaterData } from './water/waters';

/** Piers, bridges and a GPS fix that has drifted off a seafront road all lie over water. */
const SHORE_METRES = 100;
const STREET_NAME_METRES = 250;

/** Where taxis go: near a road, and not out on the water. */
export class ServiceArea {
  readonly kerbs: KerbFinder;
  private readonly isOnWater: (point: LatLng) => boolean;

  constructor(
    private readonly roads: RoadData,
    water: WaterData,
  ) {
    this.kerbs = new KerbFinder(roads);
    this.isOnWater = createWaterTest(water);
  }

  /** Where a taxi would stop for this point, or null outside the area. */
  kerbFor(point: LatLng): Kerb | null {
    const kerb = this.kerbs.nearest(point);
    return kerb && kerb.awayMetres > SHORE_METRES && this.isOnWater(point) ? null : kerb;
  }

  /** The name of the nearest street that `except` does not mention, or ''. */
  streetNear(point: LatLng, except = ''): string {
    const { linkName } = this.roads;
    const kerb = this.kerbs.nearest(point, (link) => !except.includes(linkName[link]!));
    return kerb && kerb.awayMetres <= STREET_NAME_METRES ? linkName[kerb.link]! : '';
  }
}
