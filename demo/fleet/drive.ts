import { encodeRoute, type Pose } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';

import type { City } from '../../server/city/city';
import type { Errand } from './errands';

export interface Drive {
  errand: Errand;
  /** Lets time pass. Gives where the taxi then is, and whether it has finished. */
  advance(seconds: number): { pose: Pose; done: boolean };
}

/** Carries an errand out along the city's roads, at the pace of the city's own travel times. */
export function startDrive(city: City, from: Pose, errand: Errand): Drive {
  const found = errand.to && city.route(from, errand.to);
  const route = typeof found === 'object' ? found : { points: [from], durationMin: 0 };
  const line = new RouteLine(encodeRoute(route.points));
  const driveSec = route.durationMin * 60;
  let drivenSec = -errand.standSec;

  return {
    errand,
    advance(seconds) {
      drivenSec += seconds;
      const hasMoved = drivenSec > 0 && line.lengthKm > 0;
      return {
        pose: hasMoved ? line.poseAt((line.lengthKm * drivenSec) / driveSec) : from,
        done: drivenSec >= driveSec,
      };
    },
  };
}
