import { callApi } from '@shared/apiClient';
import { type DriverDetails, fleetApi } from '@shared/contract/fleet';
import type { Pose } from '@shared/geo';

import { nthOf } from './nthOf';
import { portraitUrl } from './portraits';

const VEHICLES = [
  { taxiTypeId: 'standard', models: ['Toyota Corolla', 'Chevrolet Onix', 'Nissan Versa'] },
  { taxiTypeId: 'comfort', models: ['Toyota Camry', 'BYD Seal'] },
  { taxiTypeId: 'van', models: ['Hyundai Staria', 'Mercedes-Benz Vito'] },
];

/** A stand has one taxi of each type. */
export const TAXIS_PER_STAND = VEHICLES.length;

export interface HiredDriver {
  token: string;
  /** Where the taxi was when the demo last stopped. */
  lastSeen: Pose | null;
}

function detailsOf(index: number): DriverDetails {
  const { taxiTypeId, models } = nthOf(VEHICLES, index);
  return {
    name: `Demo Driver ${index + 1}`,
    photoUrl: portraitUrl(index),
    plate: `STX ${1000 + (((index + 1) * 2437) % 9000)}`,
    vehicleModel: nthOf(models, Math.floor(index / TAXIS_PER_STAND)),
    taxiTypeId,
  };
}

/** Does the back office's part. A driver from an earlier run gets a new token, and so keeps their trip and rating. */
export async function hireDrivers(url: string, adminToken: string, count: number): Promise<HiredDriver[]> {
  const office = { token: adminToken };
  const { drivers } = await callApi(url, fleetApi.listDrivers, office);
  const byPortrait = new Map(drivers.map((driver) => [driver.photoUrl, driver]));

  const hired: HiredDriver[] = [];
  for (let index = 0; index < count; index++) {
    const body = detailsOf(index);
    const known = byPortrait.get(body.photoUrl);
    const { token } = await (known
      ? callApi(url, fleetApi.replaceDriverToken, { ...office, params: { id: known.id } })
      : callApi(url, fleetApi.addDriver, { ...office, body }));
    const { lat = null, lng = null, heading } = known ?? {};
    hired.push({ token, lastSeen: lat === null || lng === null ? null : { lat, lng, heading: heading ?? 0 } });
  }
  return hired;
}
